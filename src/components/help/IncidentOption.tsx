import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Incident } from "../../data/recoverySteps";
import type { IconName } from "../../theme/icons";
import { radii } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import Icon from "../Icon";
import ListRow from "../ListRow";

type IncidentOptionProps = { incident: Incident; isSelected: boolean; onToggle: () => void };

const INCIDENT_ICONS: Record<Incident, IconName> = {
  openedLink: "link",
  gaveCardDetails: "card-outline",
  gavePassword: "key-outline",
  sentMoney: "cash-outline",
  paidByGiftCardOrCrypto: "gift-outline",
  gaveIdentityDetails: "id-card-outline",
  allowedRemoteAccess: "desktop-outline",
};

export default function IncidentOption({ incident, isSelected, onToggle }: IncidentOptionProps) {
  const { t } = useTranslation();
  const { colors, surfaceStyles } = useAppTheme();

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      icon={INCIDENT_ICONS[incident]}
      label={t(`help.incidents.${incident}`)}
      onPress={onToggle}
      accessory={
        <Icon
          isEssential
          name={isSelected ? "checkbox" : "square-outline"}
          color={isSelected ? colors.primary : colors.inputBorder}
          size={28}
        />
      }
      style={[styles.option, isSelected ? surfaceStyles.selected : surfaceStyles.normal]}
    />
  );
}

const styles = StyleSheet.create({
  option: { borderRadius: radii.control },
});
