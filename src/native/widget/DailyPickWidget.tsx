import {t} from 'i18next';
import type {ReactElement} from 'react';
import {FlexWidget, ImageWidget, OverlapWidget, TextWidget} from 'react-native-android-widget';
import {formatTitleDetails} from '../../i18n/format';
import {LINK_PREFIX} from '../../navigation/routes';
import {colors, radii, spacing, typography} from '../../styles/theme';
import type {WidgetPick} from './widgetPick';

// ImageWidget scales its bitmap to this size before cropping, so each keeps its aspect ratio.
const BACKDROP_SIZE = {imageWidth: 320, imageHeight: 180};
const POSTER_SIZE = {imageWidth: 200, imageHeight: 300};

/** The Android widget's layout. The library calls it outside React, so it cannot use hooks. */
export function DailyPickWidget({pick}: {pick: WidgetPick | null}): ReactElement {
  const heading = t('widget.heading');
  const name = pick?.title.name ?? t('widget.empty');
  return (
    <OverlapWidget
      accessibilityLabel={`${heading}: ${name}`}
      clickAction="OPEN_URI"
      clickActionData={{uri: pick ? `${LINK_PREFIX}title/${pick.title.id}` : LINK_PREFIX}}
      style={styles.frame}>
      {pick?.artwork && (
        <ImageWidget
          {...(pick.title.backdropUrl ? BACKDROP_SIZE : POSTER_SIZE)}
          image={pick.artwork}
          resizeMode="cover"
          style={fill}
        />
      )}
      <FlexWidget style={styles.caption}>
        <TextWidget text={heading} style={styles.heading} />
        <TextWidget text={name} maxLines={2} truncate="END" style={styles.name} />
        {pick && (
          <TextWidget
            text={formatTitleDetails(pick.title)}
            maxLines={1}
            truncate="END"
            style={styles.details}
          />
        )}
      </FlexWidget>
    </OverlapWidget>
  );
}

const fill = {width: 'match_parent', height: 'match_parent'} as const;

const styles = {
  frame: {...fill, borderRadius: radii.lg, backgroundColor: colors.panelRaised, overflow: 'hidden'},
  caption: {
    ...fill,
    justifyContent: 'flex-end',
    padding: spacing.lg,
    backgroundGradient: {
      from: 'rgba(0, 0, 9, 0.35)',
      to: colors.background,
      orientation: 'TOP_BOTTOM',
    },
  },
  heading: {...typography.badge, color: colors.text},
  name: {...typography.heading, color: colors.text},
  details: {...typography.caption, color: colors.textSecondary},
} as const;
