import { screen } from '@testing-library/react-native';

type Element = typeof screen.root;

const CONTROL_ROLES = ['button', 'link', 'radio', 'tab'];

/** Throws if a rendered control lacks a role or a name. Every press in a test calls this. */
export function assertControlsAccessible(): void {
  const faults = screen.UNSAFE_root.findAll(isControl).flatMap((control) => {
    const role = control.props.role ?? control.props.accessibilityRole;
    const name = getName(control);
    const hasRole = isTextInput(control) || CONTROL_ROLES.includes(role);
    return hasRole && name ? [] : `${String(control.type)} with role ${role} and name "${name}"`;
  });
  if (faults.length > 0) throw new Error(`Controls without a role or a name: ${faults.join(', ')}`);
}

function isTextInput({ type }: Element): boolean {
  return String(type) === 'TextInput';
}

function isControl(element: Element): boolean {
  if (typeof element.type !== 'string') return false;
  return isTextInput(element) || Boolean(element.props.onClick ?? element.props.onPress);
}

function getName(node: Element | string): string {
  if (typeof node === 'string') return node.trim();
  if (typeof node.type === 'string') {
    if (node.props['aria-hidden']) return '';
    const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
    if (label) return label;
  }
  return node.children.map(getName).join('');
}
