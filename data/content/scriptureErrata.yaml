# Corrections to the 2014 edition of Miqra according to the Masorah. They apply
# after accents are removed, and `source` must occur exactly once in the verse.

# The ketiv is printed instead of the qere.
- {verse: Ps.18.51, source: מַגְדִּל, corrected: מַגְדִּיל}
- {verse: Ps.79.10, source: בַּגֹּיִים, corrected: בַּגּוֹיִם}

# A missing or extra dagesh.
- {verse: Ps.105.20, source: וַיַתִּירֵהוּ, corrected: וַיַּתִּירֵהוּ}
- {verse: Song.8.1, source: יָבֻּזוּ, corrected: יָבֻזוּ}

# The divine name lacks its holam.
- {verse: Ps.40.10, source: יְהוָה, corrected: יְהֹוָה}
- {verse: Ps.121.5, source: יְהוָה, corrected: יְהֹוָה}
- {verse: Ps.144.1, source: יְהוָה, corrected: יְהֹוָה}
- {verse: 1Sam.2.1, source: בַּיהוָה, corrected: בַּיהֹוָה}

# A qamats qatan is written as a plain qamats.
- {verse: Ps.4.2, source: חָנֵּנִי, corrected: חׇנֵּנִי}
- {verse: Ps.8.2, source: בְּכָל, corrected: בְּכׇל}
- {verse: Ps.25.3, source: כָּל, corrected: כׇּל}
- {verse: Ps.27.7, source: וְחָנֵּנִי, corrected: וְחׇנֵּנִי}
- {verse: Ps.32.7, source: רָנֵּי, corrected: רׇנֵּי}
- {verse: Ps.38.21, source: רָדְפִי, corrected: רׇדְפִי}
- {verse: Ps.40.18, source: יַחֲשָׁב, corrected: יַחֲשׇׁב}
- {verse: Ps.60.2, source: וַיָּשָׁב, corrected: וַיָּשׇׁב}
- {verse: Ps.68.20, source: יַעֲמָס, corrected: יַעֲמׇס}
- {verse: Ps.72.20, source: כָּלּוּ, corrected: כׇּלּוּ}
- {verse: Ps.80.11, source: כָּסּוּ, corrected: כׇּסּוּ}
- {verse: Ps.86.2, source: שָׁמְרָה, corrected: שׇׁמְרָה}
- {verse: Ps.86.16, source: וְחָנֵּנִי, corrected: וְחׇנֵּנִי}
- {verse: Ps.118.14, source: עָזִּי, corrected: עׇזִּי}
- {verse: Ps.119.116, source: סָמְכֵנִי, corrected: סׇמְכֵנִי}
- {verse: Ps.121.7, source: מִכָּל, corrected: מִכׇּל}
- {verse: Ps.139.15, source: עָצְמִי, corrected: עׇצְמִי}
- {verse: Ps.145.2, source: בְּכָל, corrected: בְּכׇל}
- {verse: Ps.150.1, source: בְּקָדְשׁוֹ, corrected: בְּקׇדְשׁוֹ}
- {verse: Prov.5.21, source: וְכָל, corrected: וְכׇל}
