import { DeleteWithConfirmButton, SaveButton, Toolbar } from 'react-admin';

// The Delete button's red has too little contrast on the toolbar's own grey.
const LAYOUT = { justifyContent: 'space-between', '&&': { bgcolor: 'transparent' } };

/** Save, and a Delete that first asks `question` and says its `consequence`. */
export const EditToolbar = ({ question, consequence }) => (
  <Toolbar sx={LAYOUT}>
    <SaveButton />
    <DeleteWithConfirmButton
      mutationMode="pessimistic"
      confirmTitle={question}
      confirmContent={consequence}
    />
  </Toolbar>
);
