import type {ReactElement} from 'react';
import {AppState} from 'react-native';
import {registerWidgetTaskHandler, requestWidgetUpdate} from 'react-native-android-widget';
import {getPlatform} from '../../services/platform';
import type {Widget} from '../../services/widget';
import {DailyPickWidget} from './DailyPickWidget';
import {loadWidgetPick} from './widgetPick';

/** The class name of the provider in android/. */
const WIDGET_NAME = 'DailyPickWidget';

async function renderDailyPick(): Promise<ReactElement> {
  return <DailyPickWidget pick={await loadWidgetPick()} />;
}

/** Sends no request unless the home screen has a widget. */
function updateWidgets(): Promise<void> {
  return requestWidgetUpdate({widgetName: WIDGET_NAME, renderWidget: renderDailyPick});
}

/** Registers the headless task through which Android refreshes the widget. */
export function registerAndroidWidget(): Widget {
  registerWidgetTaskHandler(async ({widgetAction, renderWidget}) => {
    if (widgetAction !== 'WIDGET_DELETED') {
      renderWidget(await renderDailyPick());
    }
  });
  // The user may have watched the pick or switched accounts while the app was open.
  AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      updateWidgets().catch(getPlatform().reportError);
    }
  });
  return {update: updateWidgets};
}
