import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsOffline, useProfile } from '@/hooks/useAccount';
import { useTenantClock } from '@/hooks/useTenantClock';
import { createStylesHook } from '@/hooks/useTheme';
import type { Subscriber } from '@/types/subscribers';
import { formatRelativeDate, getDateInZone } from '@/utils/dates';
import { formatMoney } from '@/utils/subscribers/formatMoney';
import { hasFinancialAccess } from '@/utils/subscribers/hasFinancialAccess';

interface PlanCardProps {
  plan: string;
  remoteQuery: UseQueryResult<Subscriber>;
}

export function PlanCard({ plan, remoteQuery }: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <HeroCard>
      <Text variant="overline" color="onAccent">
        {t('subscribers.account.plan')}
      </Text>
      <Text variant="tabTitle" color="onAccent">
        {plan || t('subscribers.account.noPlan')}
      </Text>
      {hasFinancialAccess(profile) && <FinancialFields remoteQuery={remoteQuery} />}
    </HeroCard>
  );
}

function FinancialFields({ remoteQuery }: Pick<PlanCardProps, 'remoteQuery'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currency } = useProfile().tenant;
  const { timeZone, today } = useTenantClock();
  const isOffline = useIsOffline();
  const { balanceCents, lastPaymentAt } = remoteQuery.data ?? {};

  if (balanceCents === undefined) {
    const isLoading = remoteQuery.isFetching && !isOffline;
    return (
      <View style={styles.fields}>
        <Text color="onAccent" style={styles.notice}>
          {t(isLoading ? 'subscribers.account.balanceLoading' : 'subscribers.account.balanceUnavailable')}
        </Text>
      </View>
    );
  }

  const fields = [
    {
      label: t(balanceCents < 0 ? 'subscribers.account.credit' : 'subscribers.account.balance'),
      value: formatMoney(Math.abs(balanceCents), currency),
    },
    {
      label: t('subscribers.account.lastPayment'),
      value: lastPaymentAt
        ? formatRelativeDate(getDateInZone(lastPaymentAt, timeZone), today)
        : t('subscribers.account.noPayment'),
    },
  ];
  return (
    <View style={styles.fields}>
      {fields.map(({ label, value }) => (
        <View key={label} accessible style={styles.field}>
          <Text color="onAccent">{label}</Text>
          <Text variant="title" color="onAccent">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fields: {
    // The height of the values, so that the card does not grow when they arrive.
    minHeight: 57,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.small,
    paddingTop: SPACING.small,
    borderTopWidth: 1,
    borderTopColor: colors.onAccentSurface,
  },
  field: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  notice: { flex: 1 },
}));
