import { fontFamilies, radii, spacing, touchTargets, typography } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";
import { MAX_NAME_LENGTH } from "@/lib/input/fieldSchemas";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { TextInput } from "./TextInput";

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const styles = useStyles();
  const { translate } = useLocalization();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          label={translate("common.search.clear")}
          onPress={() => onChange("")}
        />
      )}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  field: {
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.controlBackground,
  },
  input: {
    minHeight: touchTargets.default,
    fontSize: typography.label.fontSize,
    fontFamily: fontFamilies.semiBold,
  },
}));
