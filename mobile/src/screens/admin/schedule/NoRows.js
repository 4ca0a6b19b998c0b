// What the board shows in place of rows: loading, failed, offline or empty.
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Loaded from '../../../components/common/Loaded';

const NoRows = ({ board: { rows, isFiltered, actions } }) => (
  <Loaded query={rows}>
    {() =>
      isFiltered ? (
        <EmptyState
          emoji="🔍"
          title="Nobody matches"
          message="Loosen a filter to see more people."
        />
      ) : (
        <EmptyState
          emoji="🗓️"
          title="No providers yet"
          message="Each provider who joins gets a row here."
        >
          <Button label="Invite providers" onPress={() => actions.open('Providers')} />
        </EmptyState>
      )
    }
  </Loaded>
);

export default NoRows;
