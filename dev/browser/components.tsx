import {type CSSProperties, type ReactElement, useState} from 'react';
import {Modal, Pressable, StyleSheet, View, type ViewStyle} from 'react-native';
import type {
  DateTimeInputProps,
  GradientProps,
  ImageProps,
  ModalProps,
} from '../../src/services/platform';
import {colors, fonts, radii, sizes, spacing} from '../../src/styles/theme';

const CSS_DIRECTIONS = {vertical: 'to bottom', horizontal: 'to right', diagonal: 'to bottom right'};

const imageStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  minHeight: sizes.control,
  padding: `0 ${spacing.lg}px`,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.md,
  background: colors.glass,
  color: colors.text,
  font: `16px ${fonts.regular}`,
};

export function BrowserGradient({
  colors: stopColors,
  locations,
  direction = 'vertical',
  style,
}: GradientProps): ReactElement {
  const stops = stopColors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });
  const backgroundImage = `linear-gradient(${CSS_DIRECTIONS[direction]}, ${stops.join(', ')})`;
  return <View style={[style, {backgroundImage} as ViewStyle]} />;
}

export function BrowserImage({uri, resizeMode, onLoad, onError}: ImageProps): ReactElement {
  return (
    <img
      alt=""
      src={uri}
      onLoad={onLoad}
      onError={onError}
      style={{...imageStyle, objectFit: resizeMode}}
    />
  );
}

export function BrowserModal({label, isVisible, onDismiss, children}: ModalProps): ReactElement {
  return (
    <Modal transparent aria-label={label} visible={isVisible} onRequestClose={onDismiss}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      {children}
    </Modal>
  );
}

export function BrowserDateTimeInput({
  label,
  mode,
  value,
  maximumDay,
  onChange,
}: DateTimeInputProps): ReactElement {
  // The input's value is empty while it is partly typed; native pickers never report that.
  const [isIncomplete, setIsIncomplete] = useState(false);
  return (
    <input
      aria-label={label}
      type={mode}
      value={isIncomplete ? '' : value}
      max={maximumDay}
      style={inputStyle}
      onBlur={() => setIsIncomplete(false)}
      onChange={({target}) => {
        setIsIncomplete(target.value === '');
        if (target.value) {
          onChange(target.value);
        }
      }}
    />
  );
}

const styles = StyleSheet.create({backdrop: {backgroundColor: colors.scrim, outlineWidth: 0}});
