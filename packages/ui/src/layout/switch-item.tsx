import { Switch, type SwitchProps } from '../controls/switch';
import { ListItem, type ListItemProps } from './list-item';

export interface SwitchItemProps
  extends Pick<ListItemProps, 'title' | 'subtitle' | 'icon'>, Omit<SwitchProps, 'label'> {}

export function SwitchItem({ title, subtitle, icon, ...switchProps }: SwitchItemProps) {
  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={<Switch label={title} {...switchProps} />}
    />
  );
}
