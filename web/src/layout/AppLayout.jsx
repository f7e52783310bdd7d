import { Burger, Drawer, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Outlet } from 'react-router';
import { BrandMark } from '../components/BrandMark';
import { CrisisButton } from '../components/CrisisButton';
import { useIsPhoneWidth } from '../hooks/useIsPhoneWidth';
import { usePractice } from '../hooks/usePractice';
import classes from './AppLayout.module.css';
import { AccountLink, Brand, NavigationLinks } from './Navigation';

function PhoneMenu({ practiceName }) {
  const [isOpen, menu] = useDisclosure();

  return (
    <Group gap={4}>
      <Burger size="sm" w={44} h={44} p={13} onClick={menu.open} aria-label="Open menu" />
      <BrandMark size={32} />
      <Drawer
        opened={isOpen}
        onClose={menu.close}
        title={<Brand practiceName={practiceName} />}
        size={300}
        classNames={{ content: classes.drawer, body: classes.drawerBody }}
      >
        <NavigationLinks onNavigate={menu.close} />
        <AccountLink onNavigate={menu.close} />
      </Drawer>
    </Group>
  );
}

export function AppLayout() {
  const { data: practice } = usePractice();
  const isPhoneWidth = useIsPhoneWidth();

  return (
    <div className={classes.layout}>
      <a href="#content" className={classes.skipLink}>
        Skip to content
      </a>
      <header className={isPhoneWidth ? classes.topBar : classes.sidebar}>
        {isPhoneWidth ? (
          <PhoneMenu practiceName={practice?.name} />
        ) : (
          <>
            <Brand practiceName={practice?.name} />
            <NavigationLinks />
          </>
        )}
        <CrisisButton lines={practice?.crisisLines} justify="flex-start" px={12} />
        {!isPhoneWidth && <AccountLink />}
      </header>
      <main id="content" tabIndex={-1} className={classes.content}>
        <Outlet />
      </main>
    </div>
  );
}
