import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Pdf from "react-native-pdf";
import { colors } from "../constants/theme";

export interface PdfViewProps {
  uri: string;
  onError(): void;
}

export function NativePdfView({ uri, onError }: PdfViewProps): ReactElement {
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.pdf} />;
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: colors.background } });
