import { useAppTheme } from "../theme/useAppTheme";
import Icon from "./Icon";

type RadioIconProps = { isSelected: boolean };

export default function RadioIcon({ isSelected }: RadioIconProps) {
  const { colors } = useAppTheme();

  return (
    <Icon
      isEssential
      name={isSelected ? "checkmark-circle" : "ellipse-outline"}
      color={isSelected ? colors.primary : colors.inputBorder}
      size={30}
    />
  );
}
