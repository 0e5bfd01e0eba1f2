import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/context.js';
import {size} from '../../theme.js';
import {Button} from '../controls/Button.jsx';
import {Bone, Skeleton} from '../skeleton/Skeleton.jsx';
import {ProblemNotice} from '../states/Notice.jsx';

/** Stands where something from the server's settings will be, until those are here. */
export function AwaitedAbout({query, retryLabel}) {
  const {data, error, isFetching, refetch} = query;
  if (data) {
    return null;
  }
  return error && !isFetching ? (
    <ProblemNotice problem={error}>
      <Button kind="link" label={retryLabel} onPress={refetch} />
    </ProblemNotice>
  ) : (
    <Skeleton>
      <Bone height={size.button} />
    </Skeleton>
  );
}

/** A device with no provider's login has nothing to wait for. */
export function AwaitedProviders({query}) {
  const {t} = useTranslation();
  return Object.values(useDevice().logins).some(Boolean) ? (
    <AwaitedAbout query={query} retryLabel={t('account.loadProviders')} />
  ) : null;
}
