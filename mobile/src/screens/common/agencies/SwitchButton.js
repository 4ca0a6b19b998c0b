// Makes this sign-in act for another of the person's agencies.
import Button from '../../../components/common/Button';
import { useSwitchAgency } from '../../../hooks/useAgency';

const SwitchButton = ({ agency: { id, name } }) => {
  const write = useSwitchAgency(id);
  return (
    <Button
      small
      variant="outline"
      label="Switch"
      aria-label={`Switch to ${name}`}
      write={write}
      onPress={write.run}
    />
  );
};

export default SwitchButton;
