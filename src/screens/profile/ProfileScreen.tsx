import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  MenuRow,
  OptionSheet,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components';
import { UserHeading } from '../../components/headers/UserHeading';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import type { ScreenProps } from '../../navigation/types';
import {
  selectAppearance,
  selectLanguageSetting,
  setAppearance,
  setLanguage,
  type Appearance,
  type LanguageSetting,
} from '../../redux/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../redux/typedHooks';
import { AboutSheet } from './AboutSheet';
import { SignOutSheet } from './SignOutSheet';

const APPEARANCES: Appearance[] = ['dark', 'light', 'system'];
const APPEARANCE_ICONS = { dark: Moon, light: Sun, system: SunMoon };
const LANGUAGE_SETTINGS: LanguageSetting[] = ['system', ...LANGUAGES];

type SheetName = 'appearance' | 'language' | 'about' | 'signOut';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const appearance = useAppSelector(selectAppearance);
  const languageSetting = useAppSelector(selectLanguageSetting);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const getLanguageLabel = (setting: LanguageSetting) =>
    setting === 'system'
      ? t('profile.language.system')
      : LANGUAGE_NAMES[setting];

  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />}>
      <ScrollContent>
        <UserHeading user={user} />
        <Column>
          <MenuRow
            icon={APPEARANCE_ICONS[appearance]}
            label={t('profile.appearance.title')}
            value={t(`profile.appearance.${appearance}`)}
            onPress={() => setOpenSheet('appearance')}
          />
          <MenuRow
            icon={Languages}
            label={t('profile.language.title')}
            value={getLanguageLabel(languageSetting)}
            onPress={() => setOpenSheet('language')}
          />
          <MenuRow
            icon={Lock}
            label={t('auth.changePassword.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <MenuRow
            icon={Info}
            label={t('profile.about.title')}
            onPress={() => setOpenSheet('about')}
          />
          <MenuRow
            icon={LogOut}
            label={t('profile.signOut.action')}
            isDestructive
            onPress={() => setOpenSheet('signOut')}
          />
        </Column>
      </ScrollContent>
      {openSheet === 'appearance' ? (
        <OptionSheet
          label={t('profile.appearance.title')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`profile.appearance.${value}`),
          }))}
          value={appearance}
          onChange={value => dispatch(setAppearance(value))}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'language' ? (
        <OptionSheet
          label={t('profile.language.title')}
          options={LANGUAGE_SETTINGS.map(value => ({
            value,
            label: getLanguageLabel(value),
          }))}
          value={languageSetting}
          onChange={value => dispatch(setLanguage(value))}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'about' ? <AboutSheet onClose={closeSheet} /> : null}
      {openSheet === 'signOut' ? <SignOutSheet onClose={closeSheet} /> : null}
    </Screen>
  );
}
