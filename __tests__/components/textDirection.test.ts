import { getDirectionStyle } from '../../src/components/ui/textDirection';

test.each(['سلام. حال شما خوبه؟', '3. שלום', '😀 قهوة coffee'])(
  '%j is right-to-left',
  text => {
    expect(getDirectionStyle(text)).toEqual({
      writingDirection: 'rtl',
      textAlign: 'right',
    });
  },
);

test.each(['Café قهوة', '카페 قهوة', '123', ''])(
  '%j keeps the default direction',
  text => {
    expect(getDirectionStyle(text)).toBeUndefined();
  },
);
