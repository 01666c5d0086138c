const libraryMock = require('@gorhom/bottom-sheet/mock');
const {
  createContext,
  createElement,
  Fragment,
  use,
  useEffect,
  useId,
  useState,
} = require('react');

const SetSheetsContext = createContext(null);

// The library's mock renders a sheet inside its screen. The library renders it in the provider.
function BottomSheetModalProvider({ children }) {
  const [sheets, setSheets] = useState({});
  return createElement(
    SetSheetsContext,
    { value: setSheets },
    children,
    Object.entries(sheets).map(([key, content]) => createElement(Fragment, { key }, content)),
  );
}

function BottomSheetModal({ children }) {
  const setSheets = use(SetSheetsContext);
  const id = useId();
  useEffect(() => {
    setSheets((sheets) => ({ ...sheets, [id]: children }));
    return () => setSheets((sheets) => ({ ...sheets, [id]: null }));
  }, [setSheets, id, children]);
  return null;
}

module.exports = { __esModule: true, ...libraryMock, BottomSheetModal, BottomSheetModalProvider };
