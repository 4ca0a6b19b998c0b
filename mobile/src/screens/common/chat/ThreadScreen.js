// A thread on a screen of its own. `about` is a job's id.
import Conversation from './Conversation';

const ThreadScreen = ({ route: { params }, navigation }) => (
  <Conversation
    id={params.id}
    about={params.about}
    onAboutDone={() => navigation.setParams({ about: undefined })}
  />
);

export default ThreadScreen;
