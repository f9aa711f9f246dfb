import { DefaultTheme, type Theme } from "@react-navigation/native";
import { configureFonts, MD3LightTheme, type MD3Theme } from "react-native-paper";

export const colors = {
  primary: "#CD0100",
  primaryTint: "#FAE6E6",
  primarySoft: "#F0A3A0",
  onPrimary: "#FFFFFF",
  background: "#F7F7F8",
  surface: "#FFFFFF",
  border: "#E5E5E5",
  controlBorder: "#D6D7DB",
  fill: "#EAEAEC",
  text: "#1F2023",
  secondaryText: "#666A70",
  disabledText: "#8A8D93",
  inverseSurface: "#2B2C30",
  backdrop: "rgba(20, 20, 24, 0.45)",
  mediaBackground: "#000000",
  mediaOverlay: "rgba(0, 0, 0, 0.6)",
  mapRadius: "rgba(205, 1, 0, 0.16)",
  transparent: "transparent",
  error: "#B3261E",
  success: "#1E7B34",
  warning: "#E08600",
  link: "#1565C0",
  facebook: "#1877F2",
  instagram: "#C13584",
} as const;

export const tones = {
  neutral: { color: "#5F6368", background: "#EEEFF1" },
  warning: { color: "#9A5B00", background: "#FFF3DC" },
  accepted: { color: "#00695C", background: "#E0F2F1" },
  info: { color: colors.link, background: "#E5F0FC" },
  progress: { color: "#5E35B1", background: "#EDE7F6" },
  success: { color: colors.success, background: "#E4F5E8" },
  error: { color: colors.error, background: "#FCE8E6" },
  brand: { color: colors.primary, background: colors.primaryTint },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { control: 8, card: 12, sheet: 20, round: 999 } as const;
export const sizes = { touchTarget: 44, control: 50 } as const;
export const shadows = {
  card: "0 1px 4px rgba(0, 0, 0, 0.1)",
  raised: "0 3px 8px rgba(205, 1, 0, 0.3)",
} as const;

export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const;

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryTint,
    onPrimaryContainer: colors.primary,
    secondary: colors.secondaryText,
    secondaryContainer: colors.primaryTint,
    onSecondaryContainer: colors.primary,
    tertiary: colors.link,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.fill,
    onSurfaceVariant: colors.secondaryText,
    inverseSurface: colors.inverseSurface,
    inverseOnSurface: colors.onPrimary,
    inversePrimary: colors.primarySoft,
    outline: colors.controlBorder,
    outlineVariant: colors.border,
    error: colors.error,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.primary,
  },
};
