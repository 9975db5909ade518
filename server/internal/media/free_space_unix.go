//go:build unix

package media

import "golang.org/x/sys/unix"

func readFreeBytes(directory string) (uint64, error) {
	var statistics unix.Statfs_t
	if err := unix.Statfs(directory, &statistics); err != nil {
		return 0, err
	}
	return statistics.Bavail * uint64(statistics.Bsize), nil
}
