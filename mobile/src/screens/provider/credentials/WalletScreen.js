// A provider's own credentials, under what the agency still needs.
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import PagedList from '../../../components/common/PagedList';
import SplitView from '../../../components/common/SplitView';
import { useNeeded } from '../../../hooks/useCompliance';
import { useWallet } from '../../../hooks/useCredentials';
import { useSelection } from '../../../hooks/useSelection';
import { inWalletOrder } from '../../../utils/credentialLook';
import CredentialRow from '../../common/credentials/CredentialRow';
import NeededNotices from './NeededNotices';
import OwnCredential from './OwnCredential';

const LIST_WIDTH = 420;

const WalletScreen = ({ navigation }) => {
  const wallet = useWallet();
  const selection = useSelection('Credential');
  const isNeeded = useNeeded().data?.items.length > 0;
  return (
    <SplitView
      selection={selection}
      listWidth={LIST_WIDTH}
      emoji="🪪"
      prompt="Choose a credential"
      detail={(id) => <OwnCredential id={id} onDeleted={() => selection.open(undefined)} />}
    >
      <PagedList
        list={wallet}
        items={inWalletOrder(wallet.data?.items ?? [])}
        header={
          isNeeded && (
            <Card title="Your agency still needs" emoji="📌">
              <NeededNotices />
            </Card>
          )
        }
        renderItem={(credential) => (
          <CredentialRow
            credential={credential}
            selected={credential.id === selection.selectedId}
            onPress={() => selection.open(credential.id)}
          />
        )}
        empty={
          <EmptyState
            emoji="🪪"
            title="No credentials yet"
            message="Add your certificates, licences and checks. Once your agency verifies one, you can be offered the jobs that need it."
          />
        }
        footer={
          <Button
            main
            emoji="＋"
            label="Add credential"
            onPress={() => navigation.navigate('CredentialEditor')}
          />
        }
      />
    </SplitView>
  );
};

export default WalletScreen;
