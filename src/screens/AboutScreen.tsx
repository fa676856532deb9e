import Archive from 'lucide-react-native/icons/archive';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Watch from 'lucide-react-native/icons/watch';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import appIcon from '../assets/icon/app-icon.png';
import { AppText } from '../components/common/AppText';
import { Divider } from '../components/common/Divider';
import { IconDisc } from '../components/common/IconDisc';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { SettingsSection } from '../components/settings/SettingsSection';
import { useRuntime } from '../context/RuntimeContext';
import type { PhoneScreenProps } from '../navigation/types';
import { spacing } from '../styles/metrics';

const PRIVACY_PRINCIPLES = [
  { name: 'local', icon: ShieldCheck },
  { name: 'map', icon: MapIcon },
  { name: 'watch', icon: Watch },
  { name: 'backup', icon: Archive },
] as const;

export function AboutScreen({
  navigation,
}: PhoneScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useRuntime();
  return (
    <Screen
      title={t('settings.about.title')}
      onBack={() => navigation.goBack()}
    >
      <ScreenScrollView>
        <View style={styles.identity}>
          <Image source={appIcon} aria-hidden style={styles.icon} />
          <AppText variant="screenTitle">{t('settings.about.appName')}</AppText>
          <AppText align="center">{t('settings.about.tagline')}</AppText>
          <AppText variant="caption" color="mutedText">
            {t('settings.about.version', { version: appVersion })}
          </AppText>
        </View>
        <SettingsSection title={t('settings.about.privacy')} hasRows>
          {PRIVACY_PRINCIPLES.map(({ name, icon }, index) => (
            <Fragment key={name}>
              {index > 0 && <Divider />}
              <ListRow
                leading={<IconDisc icon={icon} />}
                title={t(`settings.about.principles.${name}.title`)}
                subtitle={t(`settings.about.principles.${name}.message`)}
              />
            </Fragment>
          ))}
        </SettingsSection>
        <SettingsSection hasRows>
          <ListRow
            title={t('settings.licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  icon: { borderRadius: 20, height: 88, marginBottom: spacing.xs, width: 88 },
});
