import {pathForGroup, writeFile} from '@dr.pogodin/react-native-fs';
import {getPlatform} from '../../services/platform';
import type {Widget} from '../../services/widget';

const APP_GROUP_ID = 'group.app.foyer';
/** ios/FoyerWidget/PickLoader.swift reads this file. */
const SETTINGS_FILE_NAME = 'widget-settings.v1.json';

/** Writes the extension's settings. SceneDelegate reloads the widget when the user leaves the app. */
export const iosWidget: Widget = {
  update: async ({familyMode}) => {
    const groupDirectory = await pathForGroup(APP_GROUP_ID);
    const settings = {serverUrl: getPlatform().serverUrl, familyMode};
    await writeFile(`${groupDirectory}/${SETTINGS_FILE_NAME}`, JSON.stringify(settings));
  },
};
