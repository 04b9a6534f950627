import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { render } from '@testing-library/react-native';
import { parse } from 'react-native-svg';

import { Logo } from './Logo';

it('draws the SVG source of the app icons', () => {
  const {
    props: { xmlns, ...rootAttributes },
    children,
  } = parse(readFileSync(join(__dirname, '../../assets/logo.svg'), 'utf8'));

  const [svg] = render(<Logo size={96} color="white" />).UNSAFE_getByType(Logo).children;

  expect(svg.props).toMatchObject(rootAttributes);
  expect([svg.props.children].flat().map((shape) => shape.props.d)).toEqual(
    children.map((shape) => shape.props.d),
  );
});
