// A place on a screen where other features put their parts. docs/architecture.md lists the slots.
import { useFeatures } from '../../hooks/useFeatures';

const Slot = ({ name, ...props }) =>
  (useFeatures().slots[name] ?? []).map((Part, index) => <Part key={index} {...props} />);

export default Slot;
