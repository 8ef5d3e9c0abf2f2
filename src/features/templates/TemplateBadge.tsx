import type { Template } from '../../domain/records/template';
import { DEFAULT_SHIFT_ICON } from '../../i18n/shiftIdentity';
import { ShiftBadge } from '../../ui/ShiftBadge';

interface TemplateBadgeProps {
  template: Pick<Template, 'colour' | 'icon'>;
  size?: number;
}

export function TemplateBadge({ template: { colour, icon }, size }: TemplateBadgeProps) {
  return (
    <ShiftBadge
      kind="planned"
      identity={{ colour, icon: icon ?? DEFAULT_SHIFT_ICON }}
      size={size}
    />
  );
}
