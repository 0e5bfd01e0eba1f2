import {formatPrice} from '@ongi/rules/format';
import {memo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Band} from '../../components/layout/Band.jsx';
import {Fact} from '../../components/layout/Row.jsx';
import {Section} from '../../components/layout/Section.jsx';

export const BeforeSending = memo(function TermsOfRequest({
  control,
  offer: {place, program},
  outlook,
}) {
  const {t} = useTranslation();
  const count = useWatch({control, name: 'partySize'});
  return (
    <Band>
      <Section title={t('bookings.form.beforeSending')}>
        <Fact icon="clock-outline" label={t('bookings.outlook.label')}>
          {outlook}
        </Fact>
        {program.priceKrw !== 0 && (
          <Fact icon="wallet-outline" label={t('bookings.form.payment')}>
            {program.priceKrw
              ? t('bookings.form.paymentTotal', {
                  price: formatPrice(program.priceKrw * count),
                  guests: t('terms.guests', {count}),
                })
              : t('bookings.form.paymentDetail')}
          </Fact>
        )}
        <Fact icon="file-document-outline" label={t('bookings.policy.title')}>
          {place.refundPolicy ?? t('bookings.policy.none')}
        </Fact>
        <Fact icon="shield-account-outline" label={t('bookings.form.shared')}>
          {t('bookings.form.sharedDetail')}
        </Fact>
      </Section>
    </Band>
  );
});
