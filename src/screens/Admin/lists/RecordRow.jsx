import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/Icon.jsx';
import {Inline, Stack} from '../../../components/layout/Layout.jsx';
import {Row} from '../../../components/layout/Row.jsx';
import {Photo} from '../../../components/photos/Photo.jsx';
import {Text} from '../../../components/Text.jsx';

/** The row of every Admin list. Each of `lines` is a list of parts, of which blanks are left out. */
export function RecordRow({photo, title, lines, tags, ...props}) {
  return (
    <Row {...props}>
      <Photo url={photo} style={styles.photo} />
      <Stack gap="xs" grow>
        <Stack gap="none">
          <Text variant="subtitle" numberOfLines={2}>
            {title}
          </Text>
          {lines
            .map(parts => parts.filter(Boolean).join(' · '))
            .filter(Boolean)
            .map((line, index) => (
              <Text key={index} color="caption" numberOfLines={2}>
                {line}
              </Text>
            ))}
        </Stack>
        {tags && (
          <Inline gap="xs" wrap>
            {tags}
          </Inline>
        )}
      </Stack>
      {props.onPress && <Icon name="chevron-right" color="fieldBorder" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: {width: 64, height: 64, alignSelf: 'flex-start'},
});
