import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type TextProps,
} from 'react-native';

/** What `forwardRef` returns. react-native-web builds Text and TextInput with it. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

function addTextScaling(component: ForwardRefComponent): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    return render(scaleTextProps(props, useWindowDimensions().fontScale), ref);
  };
}

/**
 * Scales text as a phone's system setting does. react-native-web reports a `fontScale` of 1 and
 * ignores `maxFontSizeMultiplier`, and has no setting for either, so this wraps its components.
 * A `fontscalechange` event on `window` changes the scale to its `detail`.
 */
export function simulateFontScale(initialFontScale: number): void {
  let fontScale = initialFontScale;
  function overrideDimensions(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  overrideDimensions();
  // A resize replaces the dimensions. This listener is the first, so it runs before the app's.
  Dimensions.addEventListener('change', overrideDimensions);
  window.addEventListener('fontscalechange', (event) => {
    fontScale = (event as CustomEvent<number>).detail;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });

  ([Text, TextInput] as unknown as ForwardRefComponent[]).forEach(addTextScaling);
}
