import {CATEGORIES} from '@ongi/rules/places/vocabulary';
import {withCategory} from '@ongi/rules/sheets/views';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../components/controls/Chip.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {ScrollBody} from '../../components/screen/Screen.jsx';
import {Text} from '../../components/Text.jsx';

function CategoryWord({job: {mapping, remap}, word, count, category}) {
  const {t} = useTranslation();
  const title = word || t('sheets.categories.blank');
  const chosen =
    mapping.categories?.find(each => each.word === word)?.category ?? category;
  return (
    <Stack gap="xs">
      <Inline>
        <Text variant="subtitle" grow>
          {title}
        </Text>
        <Text color="caption">{t('sheets.categories.rows', {count})}</Text>
      </Inline>
      <ChipGroup role="radiogroup" label={title}>
        {CATEGORIES.map(each => (
          <Chip
            key={each}
            role="radio"
            label={t(`catalog.categories.${each}`)}
            selected={each === chosen}
            onPress={() => remap(withCategory(mapping, word, each))}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
}

export function Categories({job}) {
  const {t} = useTranslation();
  return (
    <ScrollBody padded>
      <Text color="caption">{t('sheets.categories.hint')}</Text>
      {job.result.categories.map(each => (
        <CategoryWord key={each.word} job={job} {...each} />
      ))}
    </ScrollBody>
  );
}
