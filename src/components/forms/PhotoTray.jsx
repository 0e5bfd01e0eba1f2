import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/context.js';
import {palette, radius, space} from '../../theme.js';
import {Button} from '../controls/Button.jsx';
import {Tappable} from '../controls/Tappable.jsx';
import {Icon} from '../Icon.jsx';
import {Inline, Stack} from '../layout/Layout.jsx';
import {Notice} from '../states/Notice.jsx';
import {Text} from '../Text.jsx';
import {FieldLabel, FieldProblem} from './TextField.jsx';
import {TrayPhoto} from './TrayPhoto.jsx';

// The file itself was refused, so sending it again would change nothing.
const isFinal = ({status}) => [400, 413].includes(status);

function UploadFailure({problem, number, onRetry}) {
  const {t} = useTranslation();
  // An error without a status is the compressor's, and not worded for people.
  const reason =
    problem.status === undefined
      ? t('reviews.photos.unreadable')
      : problem.message;
  return (
    <Notice tone="bad" message={t('reviews.photos.failed', {number, reason})}>
      {!isFinal(problem) && (
        <Button
          kind="link"
          icon="refresh"
          label={t('reviews.photos.retry', {number})}
          onPress={onRetry}
        />
      )}
    </Notice>
  );
}

function PickerNotice({uploads: {pickerNotice, limit}}) {
  const {t} = useTranslation();
  const {openSettings} = useDevice();
  return (
    <Notice
      tone="waiting"
      message={t(`reviews.photos.notices.${pickerNotice}`, {limit})}>
      {pickerNotice === 'denied' && openSettings && (
        <Button
          kind="outline"
          label={t('reviews.photos.openSettings')}
          onPress={openSettings}
        />
      )}
    </Notice>
  );
}

/** The field for a `usePhotoUploads`. With `cover`, the first photo is marked as that. */
export function PhotoTray({
  uploads,
  label,
  optional,
  hint,
  problem,
  cover = false,
}) {
  const {t} = useTranslation();
  const {photos, limit} = uploads;
  return (
    <Stack gap="sm">
      <FieldLabel
        label={label ?? t('reviews.photos.label')}
        optional={optional}
      />
      <Inline wrap top>
        {photos.map((photo, index) => (
          <View key={photo.key} style={styles.cell}>
            <TrayPhoto
              photo={photo}
              number={index + 1}
              isCover={cover && index === 0}
              onRemove={() => uploads.remove(photo)}
              onMoveEarlier={() => uploads.moveEarlier(index)}
            />
          </View>
        ))}
        {photos.length < limit && (
          <View style={styles.cell}>
            <Tappable onPress={uploads.add} style={styles.add}>
              <Icon name="camera-plus-outline" size={28} color="brand" />
              <Text variant="caption" weight="medium" color="brand" center>
                {t('reviews.photos.add')}
              </Text>
            </Tappable>
          </View>
        )}
      </Inline>
      <Inline top>
        <Text variant="caption" grow>
          {hint}
        </Text>
        <Text variant="caption">
          {t('reviews.photos.counter', {amount: photos.length, limit})}
        </Text>
      </Inline>
      <FieldProblem message={problem} />
      {uploads.pickerNotice && <PickerNotice uploads={uploads} />}
      {photos.map(
        (photo, index) =>
          photo.problem && (
            <UploadFailure
              key={photo.key}
              problem={photo.problem}
              number={index + 1}
              onRetry={() => uploads.retry(photo)}
            />
          ),
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: {width: '31.4%', maxWidth: 128},
  add: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.brand,
    borderRadius: radius.control,
  },
});
