import type {ReactElement} from 'react';
import {KeyboardAvoidingView, Pressable, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import type {ModalProps} from '../services/platform';
import {colors} from '../styles/theme';

export function PhoneModal({isVisible, onDismiss, children}: ModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      isVisible={isVisible}
      animationIn={isMotionReduced ? 'fadeIn' : 'fadeInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'fadeOutDown'}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      onBackButtonPress={onDismiss}
      style={styles.modal}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onDismiss} style={styles.fill}>
        <Pressable accessible={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        {/* The library's avoidKeyboard is iOS-only, and an edge-to-edge Android window does not resize. */}
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  fill: {flex: 1},
  content: {flex: 1, pointerEvents: 'box-none'},
});
