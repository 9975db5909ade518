import { writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withPlugins,
  withStringsXml,
  withXcodeProject,
} from 'expo/config-plugins';
import { WIDGET_RESOURCE_NAMES, WIDGET_TEXTS } from './widget-texts';

const TEXT_NAMES = ['label', 'description'] as const;
/** The target and directory that expo-widgets generates. */
const IOS_TARGET_NAME = 'ExpoWidgetsTarget';
const IOS_CATALOG_PATH = `${IOS_TARGET_NAME}/Localizable.xcstrings`;

/** Adds the default resources. `locales` in the app config adds their translations. */
const withAndroidStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (strings) => {
    const items = TEXT_NAMES.map((name) => ({
      $: { name: WIDGET_RESOURCE_NAMES[name] },
      _: WIDGET_TEXTS.en[name],
    }));
    strings.modResults = AndroidConfig.Strings.setStringItem(items, strings.modResults);
    return strings;
  });

/** expo-widgets writes the English texts as Swift literals, which SwiftUI uses as keys. */
function createStringCatalog(): object {
  const entries = TEXT_NAMES.map((name) => {
    const localizations = Object.entries(WIDGET_TEXTS).map(([language, texts]) => [
      language,
      { stringUnit: { state: 'translated', value: texts[name] } },
    ]);
    return [WIDGET_TEXTS.en[name], { localizations: Object.fromEntries(localizations) }];
  });
  return { sourceLanguage: 'en', strings: Object.fromEntries(entries), version: '1.0' };
}

const withIosStringCatalog: ConfigPlugin = (config) =>
  withXcodeProject(config, (xcodeProject) => {
    const { modResults: project, modRequest } = xcodeProject;
    writeFileSync(
      path.join(modRequest.platformProjectRoot, IOS_CATALOG_PATH),
      JSON.stringify(createStringCatalog(), null, 2),
    );
    if (!project.hasFile(IOS_CATALOG_PATH)) {
      const targetKey = project.findTargetKey(IOS_TARGET_NAME);
      if (!targetKey) throw new Error(`the Xcode project has no target ${IOS_TARGET_NAME}`);
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetKey);
      const file = project.addFile(
        IOS_CATALOG_PATH,
        project.getFirstProject().firstProject.mainGroup,
        {
          lastKnownFileType: 'text.json.xcstrings',
        },
      );
      Object.assign(file, { uuid: project.generateUuid(), target: targetKey, group: 'Resources' });
      project.addToPbxBuildFileSection(file);
      project.addToPbxResourcesBuildPhase(file);
    }
    return xcodeProject;
  });

/** Translates the widget's entry in the gallery. Both widget libraries take one language only. */
export const withWidgetTexts: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidStrings, withIosStringCatalog]);
