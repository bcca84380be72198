import type { Project } from '@quoin/contract/projects';
import type { ComponentType } from 'react';
import { AssistantButton } from '../assistant/AssistantButton';

/** The round buttons in a project's bar, from left to right. */
export const PROJECT_ACTIONS: ComponentType<{ project: Project }>[] = [AssistantButton];
