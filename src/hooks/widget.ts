import {useEffect} from 'react';
import {getPlatform} from '../services/platform';
import {usePreferences} from './preferences';

/** Updates the home-screen widget at launch and when Family mode changes. */
export function useWidgetUpdates(): void {
  const {familyMode} = usePreferences();
  useEffect(() => {
    const {widget, reportError} = getPlatform();
    widget?.update({familyMode}).catch(reportError);
  }, [familyMode]);
}
