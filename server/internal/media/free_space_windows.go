package media

import "golang.org/x/sys/windows"

func readFreeBytes(directory string) (uint64, error) {
	name, err := windows.UTF16PtrFromString(directory)
	if err != nil {
		return 0, err
	}
	var freeBytes uint64
	err = windows.GetDiskFreeSpaceEx(name, &freeBytes, nil, nil)
	return freeBytes, err
}
