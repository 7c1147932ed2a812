import path from 'node:path';

export const PYTHON_PATH = path.resolve('server/.venv/bin/python');
export const SERVER_INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';
