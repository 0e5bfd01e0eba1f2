import {ChipGroup} from '../../components/controls/Chip.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Text} from '../../components/Text.jsx';

export function FilterGroup({title, role, children}) {
  return (
    <Stack gap="xs">
      <Text variant="subtitle" heading={3}>
        {title}
      </Text>
      <ChipGroup label={title} role={role}>
        {children}
      </ChipGroup>
    </Stack>
  );
}
