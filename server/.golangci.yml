version: '2'
run:
  allow-parallel-runners: true
  build-tags: [faults]
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - nolintlint
    - testifylint
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/server/**', '!$test', '!**/internal/apptest/**']
          deny:
            - pkg: islamicallone/server/dev
              desc: production code links no fake
        asynq:
          files: ['!**/internal/platform/jobs/**']
          deny:
            - pkg: github.com/hibiken/asynq
              desc: use internal/platform/jobs
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
