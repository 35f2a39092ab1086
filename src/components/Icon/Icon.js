import {useTheme} from '../../theme';
import {ICONS} from './icons';

/** `color` is a theme colour name or a colour taken from the theme. */
export function Icon({name, size = 20, color = 'text', variant = 'Linear'}) {
  const {colors} = useTheme();
  const IconComponent = ICONS[name];

  return (
    <IconComponent
      aria-hidden
      size={size}
      color={colors[color] ?? color}
      variant={variant}
    />
  );
}
