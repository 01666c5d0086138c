import { createInviteLink, formatInviteCode } from '@stakewalk/domain';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { useState } from 'react';
import { Share, StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import type { Participation } from '@/services/participationService';
import { getChallengeTitle } from '@/text/challengeText';
import { describeDeadline, formatDateSpan } from '@/text/dateText';
import { LIGHT_COLORS } from '@/theme/colors';
import { GUTTER, RADII } from '@/theme/metrics';

const QR_WINDOW_HEIGHT_FRACTION = 0.19;

/** Copies the invite link, and opens a sheet with the other ways to pass it on. */
export function ShareInviteButton({ participation }: { participation: Participation }) {
  const { challenge, participantCount } = participation;
  const link = createInviteLink(useServices().settings.inviteBaseUrl, challenge.inviteCode);
  const code = formatInviteCode(challenge.inviteCode);
  const qrSize = useWindowDimensions().height * QR_WINDOW_HEIGHT_FRACTION;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const copy = useMutation({ mutationFn: () => setStringAsync(link) });
  const cents = challenge.buyInCents;

  const openShareSheet = () => {
    const title = getChallengeTitle(challenge);
    const dates = formatDateSpan(challenge);
    Share.share({ message: t('invite.shareMessage', { title, dates, cents, link }) }).catch(() =>
      showToast('error', t('invite.shareFailed')),
    );
  };

  return (
    <>
      <Button
        icon="share-outline"
        label={t('invite.share')}
        onPress={() => {
          copy.mutate();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && (
        <Sheet
          title={t('invite.sheetTitle')}
          message={t(participantCount > 1 ? 'invite.openUntil' : 'invite.refundIfAlone', {
            deadline: describeDeadline(challenge.startMs),
            cents,
          })}
          onClose={() => setIsSheetOpen(false)}
        >
          <View accessible role="img" aria-label={t('invite.qrLabel')} style={styles.qrFrame}>
            <QRCode value={link} size={qrSize} color={LIGHT_COLORS.text} />
          </View>
          <View>
            <AppText variant="overline" tone="neutral" isCentered>
              {t('invite.code')}
            </AppText>
            <AppText
              variant="title"
              isCentered
              selectable
              aria-label={[...challenge.inviteCode].join(' ')}
              style={styles.code}
            >
              {code}
            </AppText>
          </View>
          {copy.data && <Banner isAnnounced tone="success" message={t('invite.copied')} />}
          <Button icon="share-outline" label={t('invite.send')} onPress={openShareSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark modules on white in both modes.
  qrFrame: {
    alignSelf: 'center',
    padding: GUTTER,
    backgroundColor: LIGHT_COLORS.card,
    borderColor: LIGHT_COLORS.border,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  code: { letterSpacing: 3 },
});
