import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { Tone } from '@/constants/theme';
import { i18n } from '@/locales/i18n';
import type { NetworkEvent } from '@/types/events';

const KIND_ICONS = { outage: ZapOff, alarm: TriangleAlert, device_offline: WifiOff };

const SEVERITY_TONES: Record<NetworkEvent['severity'], Tone> = {
  critical: 'danger',
  major: 'warning',
  minor: 'info',
  info: 'neutral',
};

function isKnownKind(kind: string): kind is keyof typeof KIND_ICONS {
  return Object.hasOwn(KIND_ICONS, kind);
}

export function getEventIcon({ kind, cleared }: NetworkEvent): LucideIcon {
  if (cleared) return Check;
  return isKnownKind(kind) ? KIND_ICONS[kind] : Activity;
}

export function getEventTone({ severity, cleared }: NetworkEvent): Tone {
  return cleared ? 'neutral' : SEVERITY_TONES[severity];
}

/** Formats a kind of the provider's own, such as `power_failure`, as "Power failure". */
export function formatEventKind({ kind }: NetworkEvent): string {
  if (isKnownKind(kind)) return i18n.t(`events.kind.${kind}`);
  return `${kind.charAt(0).toUpperCase()}${kind.slice(1).replaceAll('_', ' ')}`;
}

export function formatEventStatus({ severity, cleared }: NetworkEvent): string {
  const label = i18n.t(`events.severity.${severity}`);
  return cleared ? i18n.t('events.clearedStatus', { severity: label }) : label;
}
