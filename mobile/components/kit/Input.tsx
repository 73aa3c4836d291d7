import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { usePalette, useScheme } from '@/theme/appearance';
import { FONTS } from '@/theme/fonts';
import { SIZE, TEXT } from '@/theme/scale';
import { useEnterStop, useHasKeyboard } from './form/enter-order';

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  /** A finger picks its value, so a phone's Next goes past it. */
  picked?: boolean;
};

/** A bare text input in the app's type and colours. */
export function Input({ style, ref, picked, ...props }: InputProps): ReactNode {
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  // In a browser, a sheet that is still on top takes the focus back from one opening over it.
  const wantsFocus = useRef(Platform.OS === 'web' && props.autoFocus);
  useEffect(() => {
    if (!wantsFocus.current) return;
    const frame = requestAnimationFrame(() => {
      if (document.activeElement?.matches('[aria-hidden]')) input.current?.focus();
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  // react-native-web selects after a timer, by when a quick typist's first digit is in.
  const selectsAtOnce: InputProps | false = Platform.OS === 'web' &&
    Boolean(props.selectTextOnFocus) && {
      selectTextOnFocus: false,
      onFocus: (event) => {
        (event.target as unknown as HTMLInputElement).select();
        props.onFocus?.(event);
      },
    };
  const hasKeyboard = useHasKeyboard();
  const moveOn = useEnterStop({
    node: input,
    passed: props.readOnly || (picked && !hasKeyboard),
  });
  // In a long text, a phone's Return starts a new line. At a desk, Shift and Enter does.
  const keepsReturn = !hasKeyboard && props.multiline;
  const movesOn: InputProps | undefined =
    moveOn && !keepsReturn
      ? {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          blurOnSubmit: Boolean(props.multiline),
          onSubmitEditing: moveOn,
        }
      : undefined;
  return (
    <TextInput
      ref={input}
      autoCorrect={false}
      placeholderTextColor={`${palette.inkSoft}CC`}
      selectionColor={palette.marigold}
      keyboardAppearance={useScheme()}
      {...props}
      {...selectsAtOnce}
      {...movesOn}
      style={[
        {
          minWidth: 0,
          minHeight: SIZE.touch,
          padding: 0,
          fontFamily: FONTS.medium,
          fontSize: TEXT.body,
          color: props.readOnly ? palette.inkSoft : palette.ink,
        },
        style,
      ]}
    />
  );
}
