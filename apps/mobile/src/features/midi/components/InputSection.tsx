import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ListCard, ListItem, SectionLabel, Switch } from '@polyrow/ui';

import { useInputActivity } from '../hooks/useInputActivity';
import { portOptionsChanged } from '../midi-slice';
import { selectInputPorts, type ListedPort } from '../selectors';
import { PortRow } from './PortRow';

export function InputSection() {
  const ports = useAppSelector(selectInputPorts);
  const hasHardware = ports.some(({ connection }) => connection !== 'virtual');
  return (
    <>
      <SectionLabel title="Inputs" />
      <ListCard>
        {!hasHardware && (
          <ListItem
            title="No keyboard or pads yet"
            titleTone="muted"
            subtitle="Plug one in over USB, or pair it over Bluetooth."
            icon="hardware-chip-outline"
          />
        )}
        {ports.map((port) => (
          <InputRow key={port.id} port={port} />
        ))}
      </ListCard>
    </>
  );
}

function InputRow({ port }: { port: ListedPort }) {
  const dispatch = useAppDispatch();
  const activity = useInputActivity(port.id);
  return (
    <PortRow port={port} light={port.isConnected && port.isEnabled ? { activity } : undefined}>
      <Switch
        label={`Input ${port.name}`}
        value={port.isEnabled}
        onChange={(isEnabled) => dispatch(portOptionsChanged({ id: port.id, isEnabled }))}
      />
    </PortRow>
  );
}
