// A decorative picture that covers its parent, or the box that `style` gives it.
import { Image, type ImageProps } from "expo-image";
import { StyleSheet } from "react-native";

interface CoverImageProps extends Omit<ImageProps, "source"> {
  uri: string;
}

export function CoverImage({ uri, style = StyleSheet.absoluteFill, ...imageProps }: CoverImageProps) {
  return <Image accessibilityLabel="" source={uri} recyclingKey={uri} style={style} {...imageProps} />;
}
