import { StyleSheet } from "react-native";

import type { DoneCheck } from "../../lib/check";
import { spacing } from "../../theme/tokens";
import ContentColumn from "../ContentColumn";
import HeaderPanel from "../HeaderPanel";
import EmergencyHelp from "./EmergencyHelp";
import VerdictBanner from "./VerdictBanner";

type ResultHeaderProps = { check: DoneCheck; backgroundColor: string };

export default function ResultHeader({ check, backgroundColor }: ResultHeaderProps) {
  return (
    <HeaderPanel backgroundColor={backgroundColor}>
      <ContentColumn style={styles.content}>
        {check.isEmergency ? <EmergencyHelp /> : <VerdictBanner {...check} />}
      </ContentColumn>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.screen, paddingTop: spacing.tiny },
});
