import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { openScreen } from '../../navigation/actions';
import { openOverlay } from '../../navigation/overlayStore';
import { services } from '../../services/registry';
import { openUrl } from '../../utils/openUrl';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

const WEB_PAGES = [
  { icon: FileText, title: 'Terms of use', path: '/terms' },
  { icon: Lock, title: 'Privacy policy', path: '/privacy' },
  { icon: Mail, title: 'Contact us', path: '/contact' },
];

const CREDITS = [
  {
    title: 'GeoNames',
    subtitle: 'Cities and time zones, adapted under CC BY 4.0',
    url: 'https://www.geonames.org/',
  },
  {
    title: 'Hanken Grotesk',
    subtitle: 'Typeface, under the SIL Open Font License 1.1',
    url: 'https://github.com/marcologous/hanken-grotesk',
  },
  {
    title: 'Lucide',
    subtitle: 'Icons, under the ISC License',
    url: 'https://lucide.dev/',
  },
];

function openCredits() {
  openOverlay('OptionSheet', {
    title: 'Credits',
    options: CREDITS.map(({ url, ...texts }) => ({
      ...texts,
      icon: ExternalLink,
      onPress: () => openUrl(url),
    })),
  });
}

export function AboutSettings() {
  return (
    <SettingsGroup title="About">
      {WEB_PAGES.map(({ icon, title, path }) => (
        <SettingsRow
          key={path}
          icon={icon}
          title={title}
          onPress={() => openScreen('WebPage', { path, title })}
        />
      ))}
      <SettingsRow icon={Heart} title="Credits" onPress={openCredits} />
      <SettingsRow
        icon={Info}
        title="Version"
        subtitle={services.device.getDetails().appVersion}
      />
    </SettingsGroup>
  );
}
