import type { ExpoConfig } from 'expo/config';

/** What leaves the phone, and whether it is tied to an account. The privacy page says the same. */
const COLLECTED_DATA = {
  EmailAddress: true,
  Name: true,
  PhoneNumber: true,
  PhysicalAddress: true,
  PurchaseHistory: true,
  PhotosorVideos: true,
  OtherUserContent: true,
  UserID: true,
  DeviceID: true,
  CoarseLocation: false,
  CrashData: false,
  PerformanceData: false,
};

/** Apple's reason codes: the app's own files, free space before a download, timers and its own defaults. */
const ACCESSED_APIS = {
  FileTimestamp: ['C617.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1', '1C8F.1'],
};

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: Object.entries(COLLECTED_DATA).map(([type, isLinked]) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
