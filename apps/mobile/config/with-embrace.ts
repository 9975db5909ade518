import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  type ConfigPlugin,
  IOSConfig,
  type ModProps,
  withFinalizedMod,
  withMainApplication,
  withPlugins,
} from 'expo/config-plugins';
import type { EmbraceSettings } from './environment';

const PACKAGE_NAME = '@embrace-io/react-native';

// URLs reveal the position, the map tiles and what is recited; activities reveal the block screen.
const ANDROID_SDK_CONFIG = {
  networking: { disabled_url_patterns: ['.*'] },
  taps: { capture_coordinates: false },
  view_config: { enable_automatic_activity_capture: false },
  webview: { enable: false },
};

/** The vendor's initializer captures URLs, taps and views, and JavaScript cannot turn taps off. */
function createIosInitializer(appId: string): string {
  return `import EmbraceIO
import Foundation

@objcMembers class EmbraceInitializer: NSObject {
    static func start() {
        if UserDefaults.standard.bool(forKey: "isMonitoringDisabled") { return }
        let options = Embrace.Options(appId: ${JSON.stringify(appId)}, platform: .reactNative, captureServices: [], crashReporter: KSCrashReporter())
        do {
            try Embrace.setup(options: options).start()
        } catch {
            print("Embrace did not start: \\(error)")
        }
    }
}
`;
}

/** The vendor's build phase looks in the app's own node_modules, and npm hoists the package. */
function correctUploadScriptPath({ projectRoot, platformProjectRoot }: ModProps): void {
  const projectPath = IOSConfig.Paths.getPBXProjectPath(projectRoot);
  const packageDirectory = path.dirname(require.resolve(`${PACKAGE_NAME}/package.json`));
  writeFileSync(
    projectPath,
    readFileSync(projectPath, 'utf8').replace(
      `\${SRCROOT}/../node_modules/${PACKAGE_NAME}`,
      `\${SRCROOT}/${path.relative(platformProjectRoot, packageDirectory)}`,
    ),
  );
}

/** Adds Embrace so that it records crashes and sessions only, and respects the switch in Settings. */
export const withEmbrace: ConfigPlugin<EmbraceSettings> = (config, settings) => {
  // Mods run in reverse order, so this one sees the line that the vendor's plugin adds.
  const startedFromJavaScript = withMainApplication(config, (application) => {
    application.modResults.contents = application.modResults.contents.replace(
      /^\s*Embrace\.start\(this\)\n/m,
      '',
    );
    return application;
  });
  const withOwnInitializer = withFinalizedMod(startedFromJavaScript, [
    'ios',
    (project) => {
      const sourceDirectory = IOSConfig.Paths.getSourceRoot(project.modRequest.projectRoot);
      writeFileSync(
        path.join(sourceDirectory, 'EmbraceInitializer.swift'),
        createIosInitializer(settings.iOSAppId),
      );
      correctUploadScriptPath(project.modRequest);
      return project;
    },
  ]);
  return withPlugins(withOwnInitializer, [
    [`${PACKAGE_NAME}/lib/app.plugin.js`, { ...settings, androidSDKConfig: ANDROID_SDK_CONFIG }],
  ]);
};
