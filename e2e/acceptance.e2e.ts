import { defineScenarios } from '../test/acceptance/defineScenarios';
import { detoxDriver } from './detoxDriver';

defineScenarios(detoxDriver);
