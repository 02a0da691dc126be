import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {Touchable as GestureTouchable} from 'react-native-gesture-handler';
import {useTrackingStatus} from '../../hooks/library';
import {cacheTitleCard} from '../../hooks/titles';
import {formatTitleName} from '../../i18n/format';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {usePosterMenu} from '../../store/posterMenu';
import {PRESSED_OPACITY} from '../../styles/theme';

export function useOpenTitle(): (title: TitleCard, section?: 'seasons') => void {
  const navigation = useStackNavigation();
  return (title, section) => {
    cacheTitleCard(title);
    navigation.push('Title', {id: title.id, section});
  };
}

interface TitleLinkProps {
  title: TitleCard;
  /** Appended to the accessibility label, after the name and year. */
  description?: string;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default action, which opens the title. */
  onPress?(): void;
  children: ReactNode;
}

/** Opens the title on a tap and its quick-action menu on a long press. */
export function TitleLink({
  title,
  description,
  style,
  onPress,
  children,
}: TitleLinkProps): ReactElement {
  const {t} = useTranslation();
  const openTitle = useOpenTitle();
  const status = useTrackingStatus(title.id);
  const labelParts = [formatTitleName(title), description, status && t(`library.status.${status}`)];
  const openMenu = (): void => usePosterMenu.setState({title});
  return (
    <GestureTouchable
      accessible
      role="button"
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{name: 'longpress', label: t('common.quickActions')}]}
      onAccessibilityAction={openMenu}
      activeOpacity={PRESSED_OPACITY}
      onPress={onPress ?? (() => openTitle(title))}
      onLongPress={openMenu}
      style={style}>
      {children}
    </GestureTouchable>
  );
}
