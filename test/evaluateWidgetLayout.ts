import vm from 'node:vm';

import * as components from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';

function createNode(type, { children = [], ...props }) {
  return { type, ...props, children: [children].flat(Infinity).filter((child) => child !== false) };
}

/** Runs a layout's source as the widget extension does, with only @expo/ui in scope. */
export function evaluateWidgetLayout(source, props, environment) {
  const scope = {
    ...Object.fromEntries(Object.keys(components).map((name) => [name, name])),
    ...modifiers,
    _jsx: createNode,
    _jsxs: createNode,
  };
  return vm.runInNewContext(`(${source})`, scope)(props, environment);
}

export function listNodes(node) {
  return [node, ...(node.children ?? []).flatMap(listNodes)];
}

export function listTexts(node) {
  return listNodes(node).filter((child) => typeof child === 'string');
}
