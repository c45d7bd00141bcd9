import type {FakeServices} from '../../fakes';

/** The workbench renders each panel twice a second, so a panel reads its fakes directly. */
export interface PanelProps {
  fakes: FakeServices;
}
