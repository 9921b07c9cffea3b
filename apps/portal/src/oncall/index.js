import RotaIcon from '@mui/icons-material/EventRepeat';
import ScheduleIcon from '@mui/icons-material/Schedule';

import { BlockCreate } from './BlockCreate.jsx';
import { BlockList } from './BlockList.jsx';
import { RotaCreate } from './RotaCreate.jsx';
import { RotaList } from './RotaList.jsx';

export const blocks = {
  name: 'oncall/blocks',
  options: { label: 'On-call schedule' },
  icon: ScheduleIcon,
  list: BlockList,
  create: BlockCreate,
};

export const rotas = {
  name: 'oncall/rotas',
  options: { label: 'Rotas' },
  icon: RotaIcon,
  list: RotaList,
  create: RotaCreate,
};
