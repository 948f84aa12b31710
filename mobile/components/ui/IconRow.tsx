import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface IconRowProps {
  icon: IconName;
  text: string;
  color?: TextColor;
  numberOfLines?: number;
}

/** One fact on a card, led by a teal icon. */
export function IconRow({ icon, text, color, numberOfLines }: IconRowProps) {
  return (
    <Row>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="small" color={color} numberOfLines={numberOfLines} grow>
        {text}
      </AppText>
    </Row>
  );
}
