import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { usePalette, useScheme } from '@/theme/appearance';
import { FONTS } from '@/theme/fonts';
import { SIZE, TEXT } from '@/theme/scale';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare text input in the app's type and colours. */
export function Input({ style, ref, ...props }: InputProps): ReactNode {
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
  return (
    <TextInput
      ref={input}
      autoCorrect={false}
      placeholderTextColor={`${palette.inkSoft}CC`}
      selectionColor={palette.marigold}
      keyboardAppearance={useScheme()}
      {...props}
      {...selectsAtOnce}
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
