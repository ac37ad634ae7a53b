import { useState, type ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { useI18n } from '../../i18n/I18nContext';
import { formatPhoneNumber } from '../../lib/emergency/phoneNumber';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

interface CallTouchableProps extends TouchableProps {
  phone: string;
}

/** Opens the dialer with `phone`. If the dialer cannot open, it shows the number in large type. */
export function CallTouchable({ phone, ...touchableProps }: CallTouchableProps): ReactElement {
  const { t } = useI18n();
  const { links } = useServices();
  const [hasDialerFailed, setHasDialerFailed] = useState(false);

  function openDialer(): void {
    links.openDialer(phone).catch(() => setHasDialerFailed(true));
  }

  return (
    <>
      <Touchable onPress={openDialer} {...touchableProps} />
      {hasDialerFailed && (
        <Sheet title={t('emergency.dialerFailed.title')} onClose={() => setHasDialerFailed(false)}>
          <Card>
            <AppText
              variant={phone.startsWith('+') ? 'title' : 'display'}
              maxFontSizeMultiplier={1}
              isCentered
              selectable
            >
              {formatPhoneNumber(phone)}
            </AppText>
          </Card>
          <AppText isMuted isCentered>
            {t('emergency.dialerFailed.body')}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
