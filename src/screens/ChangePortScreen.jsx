import { useMe } from '../api/me';
import { DetailScreen } from '../components/nav/DetailScreen';
import { PortPicker } from '../components/ports/PortPicker';
import { formatPortName } from '../utils/format';

export function ChangePortScreen({ navigation }) {
  const { port } = useMe();
  return (
    <DetailScreen title="Your port">
      <PortPicker
        title="Change your port"
        subtitle={`Right now it's ${formatPortName(port)}.`}
        onSaved={() => navigation.goBack()}
      />
    </DetailScreen>
  );
}
