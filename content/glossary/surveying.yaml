- en: land surveying
  zh: 土地測量
  synonyms: [land survey, geomatics]
  zhSynonyms: [測量]
  mainland: [测绘]
  definition: The measurement and mapping of positions, levels and boundaries on the ground.
  definitionZh: 量度地面位置、高程及界線並製圖的專業。
  related: [land-surveyor, engineering-survey]
- en: engineering survey
  zh: 工程測量
  synonyms: [construction survey, site survey]
  definition: Survey work that supports the design, setting out and checking of construction.
  definitionZh: 為建造工程的設計、放線及核查而進行的測量。
  related: [setting-out, as-built-survey]
- en: land surveyor
  zh: 土地測量師
  abbreviations: [LS]
  mainland: [测绘师]
  definition: A professional who carries out control, boundary, topographic and engineering surveys.
  definitionZh: 從事控制、地界、地形及工程測量的專業人士。
  related: [authorized-land-surveyor, chainman]
- en: authorized land surveyor
  zh: 認可土地測量師
  abbreviations: [ALS]
  synonyms: [authorised land surveyor]
  chapter: "473"
  definition: A surveyor registered under the Land Survey Ordinance to carry out boundary surveys and certify plans for dividing land.
  definitionZh: 根據《土地測量條例》註冊，可進行土地界線測量及核證土地分割圖則的測量師。
  related: [land-boundary-survey, land-boundary-plan]
- en: Survey and Mapping Office
  zh: 測繪處
  abbreviations: [SMO]
  zhSynonyms: [地政總署測繪處]
  definition: The Lands Department office that maintains Hong Kong's geodetic control, maps and land boundary records.
  definitionZh: 地政總署轄下負責香港大地控制網、地圖及土地界線紀錄的部門。
  related: [basic-map, lot-index-plan]
- en: topographic survey
  zh: 地形測量
  synonyms: [topographical survey, topo survey, detail survey]
  definition: A survey of the ground levels and the natural and built features of an area.
  definitionZh: 量度某範圍的地面高程及天然和人工地物的測量。
  related: [contour, spot-level]
- en: land boundary survey
  zh: 土地界線測量
  synonyms: [boundary survey, cadastral survey]
  zhSynonyms: [地界測量]
  mainland: [地籍测量]
  chapter: "473"
  definition: A survey that defines or re-establishes the limits and area of a parcel of land.
  definitionZh: 界定或重定一幅土地的界線及面積的測量。
  related: [authorized-land-surveyor, boundary-mark]
- en: land boundary plan
  zh: 土地界線圖
  abbreviations: [LBP]
  zhSynonyms: [地界圖]
  mainland: [宗地图]
  chapter: "473"
  definition: A plan that shows the surveyed boundaries, dimensions and area of a parcel.
  definitionZh: 顯示一幅土地經測量的界線、尺寸及面積的圖則。
  related: [survey-record-plan, land-boundary-survey]
- en: survey record plan
  zh: 測量記錄圖
  abbreviations: [SRP]
  chapter: "473"
  definition: A plan recording the marks, traverses and evidence used in a boundary survey.
  definitionZh: 記錄土地界線測量所用標誌、導線及證據的圖則。
  related: [land-boundary-plan, traverse]
- en: lot index plan
  zh: 地段索引圖
  abbreviations: [LIP]
  definition: A Lands Department plan showing the approximate position of lots, for identification only.
  definitionZh: 地政總署顯示各地段大約位置的圖則，只供識別之用。
  related: [land-boundary-plan, survey-and-mapping-office]
- en: boundary mark
  zh: 界線標誌
  synonyms: [boundary stone]
  zhSynonyms: [界石, 界標]
  mainland: [界桩]
  definition: A stone, spike or other mark fixed at a corner of a land parcel.
  definitionZh: 設於土地界線轉角的界石、鐵釘或其他標誌。
  related: [land-boundary-survey, peg]
- en: hydrographic survey
  zh: 水文測量
  synonyms: [bathymetric survey, sounding survey]
  zhSynonyms: [海道測量, 水深測量]
  mainland: [水下地形测量]
  definition: A survey of water depths and the shape of the seabed or riverbed.
  definitionZh: 量度水深及海床或河床形狀的測量。
  related: [echo-sounder, chart-datum]
- en: as-built survey
  zh: 竣工測量
  synonyms: [as-constructed survey]
  definition: A survey of the actual position and level of completed work.
  definitionZh: 量度已完成工程實際位置及高程的測量。
  related: [engineering-survey, setting-out]
- en: initial survey
  zh: 初始測量
  synonyms: [original ground survey]
  mainland: [原始地貌测量]
  definition: A record of ground levels before work begins, used as the basis for earthworks quantities.
  definitionZh: 動工前對地面高程的記錄，用作計算土方量的基礎。
  related: [joint-survey, topographic-survey]
- en: joint survey
  zh: 聯合測量
  definition: A survey attended by both the contractor and the engineer's staff so that its results are agreed.
  definitionZh: 由承建商及工程師代表共同進行以確認結果的測量。
  related: [initial-survey, as-built-survey]
- en: geodetic survey
  zh: 大地測量
  synonyms: [geodesy]
  definition: High-accuracy surveying that allows for the earth's shape and provides a territory's control framework.
  definitionZh: 顧及地球形狀並為整個地區建立控制網的高精度測量。
  related: [control-network, trigonometrical-station]
- en: basic map
  zh: 基本地圖
  synonyms: [survey sheet, base map]
  zhSynonyms: [測量圖]
  mainland: [基本比例尺地形图]
  definition: The Lands Department's 1:1000 topographic map, the usual background for site plans.
  definitionZh: 地政總署的1:1000地形圖，常用作地盤圖則的底圖。
  related: [survey-and-mapping-office, topographic-survey]
- en: Hong Kong Principal Datum
  zh: 香港主水平基準
  abbreviations: [HKPD, PD, mPD]
  synonyms: [Principal Datum, metres above Principal Datum]
  zhSynonyms: [主水平基準, 香港高程基準, 主水平基準以上米數, 香港主水平基準面]
  definition: The zero to which heights on land in Hong Kong are referred, lying a little over a metre below mean sea level. Levels are written in mPD.
  definitionZh: 香港陸上高程的起算面，較平均海平面低一米多；高程以mPD標示。
  related: [chart-datum, reduced-level, benchmark]
- en: Chart Datum
  zh: 海圖基準面
  abbreviations: [CD, mCD]
  zhSynonyms: [海圖基準]
  mainland: [深度基准面]
  definition: The zero for charted depths and tide heights, about 0.15 m below Hong Kong Principal Datum.
  definitionZh: 海圖水深及潮汐高度的起算面，約在香港主水平基準以下0.15米。
  related: [hong-kong-principal-datum, hydrographic-survey]
- en: mean sea level
  zh: 平均海平面
  abbreviations: [MSL]
  zhSynonyms: [平均海水面]
  definition: The height of the sea averaged over many years of tide readings.
  definitionZh: 根據多年潮汐紀錄得出的海面平均高度。
  related: [hong-kong-principal-datum, geoid]
- en: datum
  zh: 基準
  synonyms: [survey datum]
  zhSynonyms: [基準面]
  definition: The reference surface or system from which heights or positions are measured.
  definitionZh: 量度高程或位置所依據的參考面或參考系統。
  related: [hong-kong-principal-datum, datum-transformation]
- en: Hong Kong 1980 Grid
  zh: 香港1980方格網
  abbreviations: [HK1980, HK80]
  synonyms: [HK1980 Grid, Hong Kong 1980 Grid System]
  zhSynonyms: [香港1980方格網坐標系統]
  definition: The local plane coordinate system, in metres north and east, used for surveys and works in Hong Kong.
  definitionZh: 香港測量及工程採用的本地平面坐標系統，以米表示北距及東距。
  related: [easting, northing, wgs-84]
- en: WGS 84
  zh: 1984世界大地坐標系
  abbreviations: [WGS84]
  synonyms: [World Geodetic System 1984]
  zhSynonyms: [世界大地測量系統]
  definition: The global reference system in which GPS gives latitude, longitude and height.
  definitionZh: 全球定位系統用以表示經緯度及高度的全球參考系統。
  related: [datum-transformation, ellipsoidal-height]
- en: coordinates
  zh: 坐標
  synonyms: [coordinate]
  zhSynonyms: [座標]
  definition: The numbers that fix a point's position in a reference system.
  definitionZh: 在參考系統中確定某點位置的一組數值。
  related: [easting, northing]
- en: easting
  zh: 東距
  zhSynonyms: [東坐標]
  mainland: [横坐标]
  definition: The grid coordinate that measures how far east a point lies.
  definitionZh: 表示某點向東距離的方格網坐標。
  related: [northing, hong-kong-1980-grid]
- en: northing
  zh: 北距
  zhSynonyms: [北坐標]
  mainland: [纵坐标]
  definition: The grid coordinate that measures how far north a point lies.
  definitionZh: 表示某點向北距離的方格網坐標。
  related: [easting, hong-kong-1980-grid]
- en: map projection
  zh: 地圖投影
  definition: A mathematical way to show the curved earth on a plane. Hong Kong uses a transverse Mercator projection.
  definitionZh: 把地球曲面表示在平面上的數學方法；香港採用橫軸墨卡托投影。
  related: [scale-factor, hong-kong-1980-grid]
- en: geoid
  zh: 大地水準面
  definition: The level surface of the earth's gravity field that best matches mean sea level.
  definitionZh: 地球重力場中與平均海平面最吻合的水準面。
  related: [ellipsoidal-height, mean-sea-level]
- en: ellipsoidal height
  zh: 橢球高
  zhSynonyms: [橢球體高度]
  mainland: [大地高]
  definition: Height above a reference ellipsoid as given by satellite positioning, which needs conversion to a site level.
  definitionZh: 衞星定位所得、相對於參考橢球的高度，須經轉換才可用作工地高程。
  related: [geoid, wgs-84]
- en: datum transformation
  zh: 基準轉換
  synonyms: [coordinate transformation]
  zhSynonyms: [坐標轉換]
  definition: The conversion of coordinates from one reference system to another.
  definitionZh: 把坐標由一個參考系統換算至另一個系統。
  related: [wgs-84, hong-kong-1980-grid]
- en: scale factor
  zh: 比例因子
  zhSynonyms: [比例系數]
  mainland: [尺度因子]
  definition: The ratio of a distance on the map grid to the same distance on the ellipsoid.
  definitionZh: 方格網上的距離與橢球面上相應距離之比。
  related: [map-projection, horizontal-distance]
- en: control point
  zh: 控制點
  synonyms: [control station, survey station, survey control point]
  zhSynonyms: [測量控制點, 測站]
  definition: A stable mark of known coordinates or level from which other points are surveyed.
  definitionZh: 坐標或高程已知的穩固標誌，用作測量其他點的依據。
  related: [control-network, benchmark]
- en: control network
  zh: 控制網
  synonyms: [survey control]
  zhSynonyms: [測量控制網]
  definition: A set of linked control points that gives a project one consistent frame of reference.
  definitionZh: 互相聯繫的一組控制點，為工程提供統一的參考框架。
  related: [control-point, least-squares-adjustment]
- en: trigonometrical station
  zh: 三角測量站
  synonyms: [trig station, trig point, triangulation station]
  zhSynonyms: [三角網測站, 三角點]
  definition: A pillar of precisely known position, usually on a hilltop, in the territory's control network.
  definitionZh: 全港控制網中位置經精確測定的標柱，多設於山頂。
  related: [triangulation, geodetic-survey]
- en: benchmark
  zh: 水準點
  abbreviations: [BM]
  synonyms: [bench mark]
  zhSynonyms: [水準基點, 高程基準點]
  definition: A permanent mark whose height above datum is known.
  definitionZh: 高程已知的永久標誌。
  related: [temporary-benchmark, levelling]
- en: temporary benchmark
  zh: 臨時水準點
  abbreviations: [TBM]
  definition: A level reference established on site from a permanent benchmark for use during the works.
  definitionZh: 由永久水準點引測至地盤、供施工期間使用的高程參考點。
  related: [benchmark, level-transfer]
- en: traverse
  zh: 導線
  synonyms: [traversing, traverse survey]
  zhSynonyms: [導線測量]
  definition: A chain of stations fixed by measuring the angle and distance from each to the next.
  definitionZh: 逐站量度角度及距離而定位的一連串測站。
  related: [misclosure, control-point]
- en: triangulation
  zh: 三角測量
  definition: Fixing positions by measuring the angles of a network of triangles.
  definitionZh: 量度三角網各角度以確定位置的方法。
  related: [trigonometrical-station, baseline]
- en: resection
  zh: 後方交會
  synonyms: [free station]
  zhSynonyms: [自由設站]
  definition: Finding an instrument's position by observing known points from it.
  definitionZh: 從儀器觀測已知點，以求出儀器所在位置。
  related: [intersection, total-station]
- en: intersection
  zh: 前方交會
  synonyms: [forward intersection]
  definition: Fixing an unknown point by observing directions to it from two or more known stations.
  definitionZh: 從兩個或以上已知測站觀測方向，以定出未知點。
  related: [resection, triangulation]
- en: baseline
  zh: 基線
  definition: A precisely known line that serves as the reference for a survey or for calibrating instruments.
  definitionZh: 長度或位置經精確測定的線，用作測量或校準儀器的依據。
  related: [triangulation, offset]
- en: bearing
  zh: 方位角
  synonyms: [survey bearing]
  zhSynonyms: [方位, 方向角]
  definition: In surveying, the direction of a line given as an angle from north.
  definitionZh: 在測量中，以相對於北方的角度表示的直線方向。
  related: [whole-circle-bearing, grid-north]
- en: whole circle bearing
  zh: 全圓方位角
  abbreviations: [WCB]
  synonyms: [azimuth]
  zhSynonyms: [方位角]
  mainland: [坐标方位角]
  definition: A direction measured clockwise from north, from 0 to 360 degrees.
  definitionZh: 由北方起順時針量度、介乎0至360度的方向。
  related: [bearing, grid-north]
- en: grid north
  zh: 方格北
  zhSynonyms: [網格北]
  mainland: [坐标北]
  definition: The northward direction of a map's grid lines, slightly different from true north.
  definitionZh: 地圖方格線所指的北方，與真北略有差異。
  related: [whole-circle-bearing, hong-kong-1980-grid]
- en: horizontal angle
  zh: 水平角
  definition: The angle between two directions measured in the horizontal plane.
  definitionZh: 兩個方向在水平面上的夾角。
  related: [zenith-angle, theodolite]
- en: zenith angle
  zh: 天頂角
  mainland: [天顶距]
  definition: The angle from directly overhead down to a line of sight.
  definitionZh: 由正上方量至視線的角度。
  related: [horizontal-angle, trigonometric-levelling]
- en: slope distance
  zh: 斜距
  abbreviations: [SD]
  definition: The straight-line distance between two points at different heights.
  definitionZh: 高度不同的兩點之間的直線距離。
  related: [horizontal-distance, zenith-angle]
- en: horizontal distance
  zh: 水平距離
  abbreviations: [HD]
  zhSynonyms: [平距]
  definition: The distance between two points projected on a level plane.
  definitionZh: 兩點投影在水平面上的距離。
  related: [slope-distance, electronic-distance-measurement]
- en: levelling
  zh: 水準測量
  synonyms: [leveling, level survey]
  zhSynonyms: [平水測量]
  site: [打平水, 睇平水]
  mainland: [抄平]
  definition: Finding height differences by reading a staff through a horizontal line of sight.
  definitionZh: 利用水平視線讀取標尺，以求出高差的測量。
  related: [automatic-level, reduced-level, backsight]
- en: reduced level
  zh: 高程
  abbreviations: [RL]
  zhSynonyms: [水平高度, 標高]
  site: [平水]
  definition: The height of a point above or below the adopted datum.
  definitionZh: 某點高於或低於所用基準的高度。
  related: [hong-kong-principal-datum, levelling]
- en: backsight
  zh: 後視
  abbreviations: [BS]
  definition: A reading to a known point, taken first after an instrument is set up.
  definitionZh: 架設儀器後首先向已知點所作的觀測。
  related: [foresight, height-of-collimation]
- en: foresight
  zh: 前視
  abbreviations: [FS]
  definition: The last reading from an instrument position, taken to the point that carries the survey forward.
  definitionZh: 在同一儀器位置向下一個轉點所作的最後觀測。
  related: [backsight, change-point]
- en: intermediate sight
  zh: 中間視
  abbreviations: [IS]
  mainland: [中视]
  definition: A staff reading taken between the backsight and foresight of one set-up.
  definitionZh: 同一測站中，在後視與前視之間讀取的標尺讀數。
  related: [backsight, spot-level]
- en: change point
  zh: 轉點
  abbreviations: [CP]
  synonyms: [turning point]
  definition: A firm point on which the staff stays while the level is moved.
  definitionZh: 搬移水準儀時標尺保持不動的穩固點。
  related: [foresight, backsight]
- en: height of collimation
  zh: 視線高
  abbreviations: [HPC]
  synonyms: [height of plane of collimation]
  zhSynonyms: [視準線高程]
  definition: The reduced level of a level's line of sight, from which staff readings are subtracted.
  definitionZh: 水準儀視線的高程，減去標尺讀數即得各點高程。
  related: [rise-and-fall-method, reduced-level]
- en: rise and fall method
  zh: 高差法
  zhSynonyms: [升降法]
  definition: Reducing levels from the differences between successive staff readings.
  definitionZh: 根據相鄰標尺讀數之差推算高程的方法。
  related: [height-of-collimation, levelling]
- en: precise levelling
  zh: 精密水準測量
  definition: Levelling with a high-grade instrument and invar staves for control or settlement monitoring.
  definitionZh: 以高精度儀器及銦鋼尺進行的水準測量，用於控制或沉降監測。
  related: [digital-level, benchmark]
- en: trigonometric levelling
  zh: 三角高程測量
  synonyms: [trigonometric heighting]
  definition: Finding a height difference from a measured vertical angle and distance.
  definitionZh: 根據量得的垂直角及距離計算高差。
  related: [zenith-angle, total-station]
- en: two-peg test
  zh: 兩樁檢驗
  zhSynonyms: [雙樁測試]
  mainland: [i角检验]
  definition: A field check of a level that compares the height difference of two pegs read from midway and from one end.
  definitionZh: 分別在兩樁中間及一端量度高差並作比較，以檢查水準儀的方法。
  related: [collimation-error, automatic-level]
- en: collimation error
  zh: 視準誤差
  mainland: [视准轴误差]
  definition: The error that arises when an instrument's line of sight is out of its correct alignment.
  definitionZh: 儀器視線偏離正確方向所引起的誤差。
  related: [two-peg-test, systematic-error]
- en: misclosure
  zh: 閉合差
  synonyms: [closing error]
  zhSynonyms: [閉合誤差]
  definition: The amount by which a traverse or level run fails to agree with the known value at its end.
  definitionZh: 導線或水準路線終點的測量值與已知值之差。
  related: [traverse, least-squares-adjustment]
- en: least squares adjustment
  zh: 最小二乘平差
  synonyms: [network adjustment]
  zhSynonyms: [平差]
  definition: A calculation that finds the best coordinates by minimising the weighted squares of the corrections to observations.
  definitionZh: 使觀測改正數的加權平方和最小，以求出最佳坐標的計算。
  related: [misclosure, control-network]
- en: systematic error
  zh: 系統誤差
  definition: An error that follows a pattern and can be removed by calibration or procedure.
  definitionZh: 具有規律、可藉校準或觀測程序消除的誤差。
  related: [gross-error, collimation-error]
- en: gross error
  zh: 粗差
  synonyms: [blunder]
  definition: A mistake such as a misreading or wrong target, found by independent checks.
  definitionZh: 讀錯數或照錯目標等錯誤，須以獨立檢核找出。
  related: [systematic-error, misclosure]
- en: accuracy
  zh: 準確度
  definition: How close a measurement is to the true value.
  definitionZh: 量度結果接近真值的程度。
  related: [precision, systematic-error]
- en: precision
  zh: 精密度
  zhSynonyms: [精度]
  definition: How closely repeated measurements agree with one another.
  definitionZh: 重複量度所得結果互相吻合的程度。
  related: [accuracy, least-squares-adjustment]
- en: face left
  zh: 盤左
  abbreviations: [FL]
  zhSynonyms: [正鏡]
  definition: Observing with the vertical circle on the left. Averaging with face right cancels several instrument errors.
  definitionZh: 垂直度盤位於左方時的觀測；與盤右取平均可抵銷多種儀器誤差。
  related: [theodolite, collimation-error]
- en: centring
  zh: 對中
  synonyms: [instrument centring]
  definition: Placing an instrument's vertical axis exactly over a ground mark.
  definitionZh: 把儀器的豎軸準確置於地面標誌正上方。
  related: [optical-plummet, tribrach]
- en: instrument height
  zh: 儀器高
  abbreviations: [HI]
  synonyms: [height of instrument]
  zhSynonyms: [儀器高度]
  definition: The vertical distance from a station mark to the instrument's tilting axis.
  definitionZh: 測站標誌至儀器橫軸的垂直距離。
  related: [total-station, trigonometric-levelling]
- en: field book
  zh: 測量記錄簿
  synonyms: [level book, survey field book]
  mainland: [外业手簿]
  definition: The book in which readings and sketches are recorded as they are made.
  definitionZh: 即時記錄觀測讀數及草圖的簿冊。
  related: [levelling, traverse]
- en: contour
  zh: 等高線
  synonyms: [contour line]
  definition: A line on a plan joining points of equal height.
  definitionZh: 圖則上連接高程相同各點的線。
  related: [spot-level, topographic-survey]
- en: spot level
  zh: 點高程
  synonyms: [spot height]
  zhSynonyms: [高程點]
  definition: The height of a single point, written beside it on a plan.
  definitionZh: 在圖則上標註的個別地點高程。
  related: [contour, reduced-level]
- en: longitudinal section
  zh: 縱切面
  synonyms: [long section, longitudinal profile]
  zhSynonyms: [縱剖面]
  mainland: [纵断面]
  definition: A drawing of levels along the centre line of a road, drain or tunnel.
  definitionZh: 沿道路、渠道或隧道中線顯示高程的圖。
  related: [cross-section, chainage]
- en: cross-section
  zh: 橫切面
  zhSynonyms: [橫剖面, 橫截面]
  mainland: [横断面]
  definition: A view cut at right angles to a route or member, showing its shape and levels.
  definitionZh: 與路線或構件成直角的剖視圖，顯示其形狀及高程。
  related: [longitudinal-section, chainage]
- en: total station
  zh: 全站儀
  synonyms: [electronic tacheometer]
  zhSynonyms: [全測站儀]
  definition: An electronic instrument that measures angles and distances and computes coordinates.
  definitionZh: 可量度角度及距離並計算坐標的電子儀器。
  related: [prism, theodolite, setting-out]
- en: theodolite
  zh: 經緯儀
  definition: A telescope mounted on graduated circles for measuring horizontal and vertical angles.
  definitionZh: 裝有度盤的望遠鏡儀器，用以量度水平角及垂直角。
  related: [total-station, horizontal-angle]
- en: automatic level
  zh: 自動水準儀
  synonyms: [auto level, levelling instrument, surveyor's level]
  zhSynonyms: [水準儀, 水平儀, 平水儀]
  site: [平水鏡, 平水機]
  mainland: [自动安平水准仪]
  definition: An optical level whose compensator keeps the line of sight horizontal.
  definitionZh: 以補償器使視線保持水平的光學水準儀。
  related: [levelling-staff, levelling]
- en: digital level
  zh: 電子水準儀
  zhSynonyms: [數碼水準儀]
  mainland: [数字水准仪]
  definition: A level that reads a bar-coded staff and stores the result electronically.
  definitionZh: 可自動讀取條碼尺並以電子方式儲存結果的水準儀。
  related: [precise-levelling, automatic-level]
- en: laser level
  zh: 激光水平儀
  synonyms: [line laser, rotating laser]
  zhSynonyms: [雷射水平儀, 鐳射平水儀]
  site: [紅外線平水儀]
  mainland: [投线仪]
  definition: A tool that projects level or plumb lines of light on surrounding surfaces.
  definitionZh: 在周圍表面投射水平或垂直光線的工具。
  related: [datum-line, ink-line]
- en: levelling staff
  zh: 水準尺
  synonyms: [staff, level staff, levelling rod]
  zhSynonyms: [標尺]
  site: [平水尺]
  mainland: [塔尺]
  definition: A graduated rod held upright on a point and read through a level.
  definitionZh: 豎立於測點上、供水準儀讀數的刻度尺。
  related: [automatic-level, backsight]
- en: prism
  zh: 稜鏡
  synonyms: [reflector, survey prism]
  zhSynonyms: [反射稜鏡, 菱鏡]
  mainland: [棱镜]
  definition: A glass target that returns a total station's beam for distance measurement.
  definitionZh: 把全站儀的光束反射回去以量度距離的玻璃目標。
  related: [total-station, prism-constant]
- en: prism constant
  zh: 稜鏡常數
  synonyms: [prism offset]
  mainland: [棱镜常数]
  definition: The fixed correction applied to distances measured to a particular type of prism.
  definitionZh: 向某型號稜鏡測距時須加上的固定改正值。
  related: [prism, systematic-error]
- en: tripod
  zh: 三腳架
  zhSynonyms: [腳架]
  definition: A stand with three adjustable legs for a survey instrument or target.
  definitionZh: 承托測量儀器或目標的三腳可調支架。
  related: [tribrach, centring]
- en: tribrach
  zh: 三角基座
  zhSynonyms: [基座]
  definition: A detachable base with three footscrews that levels and centres an instrument on a tripod.
  definitionZh: 設有三個腳螺旋的可拆式底座，用以在三腳架上整平及對中儀器。
  related: [tripod, optical-plummet]
- en: optical plummet
  zh: 光學對中器
  zhSynonyms: [光學對點器]
  definition: A small telescope that looks vertically down for centring over a mark.
  definitionZh: 垂直向下觀看的小望遠鏡，用以對準地面標誌。
  related: [centring, laser-plummet]
- en: laser plummet
  zh: 激光垂準儀
  synonyms: [vertical laser, laser plumb]
  zhSynonyms: [雷射垂直儀]
  mainland: [激光铅垂仪]
  definition: An instrument that projects a vertical beam to transfer points between floors or down shafts.
  definitionZh: 投射垂直光束以在樓層之間或豎井內傳遞點位的儀器。
  related: [verticality, plumb-bob]
- en: plumb bob
  zh: 鉛錘
  synonyms: [plumb line, plummet]
  zhSynonyms: [線墜, 吊錘]
  site: [秤鉈, 秤砣]
  definition: A pointed weight on a string that gives a true vertical.
  definitionZh: 繫於線端的尖頭重物，用以定出垂直線。
  related: [verticality, laser-plummet]
- en: ranging rod
  zh: 標桿
  synonyms: [ranging pole]
  zhSynonyms: [花桿]
  definition: A red and white pole used to mark a point or sight a straight line.
  definitionZh: 紅白相間的桿，用以標示點位或瞄定直線。
  related: [peg, baseline]
- en: steel tape
  zh: 鋼捲尺
  synonyms: [survey tape]
  zhSynonyms: [鋼尺, 鋼卷尺]
  definition: A long graduated steel band for measuring distances directly.
  definitionZh: 用以直接量度距離的長形刻度鋼帶。
  related: [laser-distance-meter, level-transfer]
- en: measuring wheel
  zh: 測距輪
  synonyms: [trundle wheel]
  zhSynonyms: [滾輪尺]
  definition: A wheel with a counter, pushed along the ground to measure approximate lengths.
  definitionZh: 附有計數器的輪，沿地面推動以量度大約長度。
  related: [steel-tape, chainage]
- en: laser distance meter
  zh: 激光測距儀
  synonyms: [laser measure, disto]
  zhSynonyms: [雷射測距儀]
  site: [電子尺]
  definition: A hand-held device that measures the distance to a surface with a laser.
  definitionZh: 以激光量度至某表面距離的手提儀器。
  related: [electronic-distance-measurement, steel-tape]
- en: electronic distance measurement
  zh: 電子測距
  abbreviations: [EDM]
  mainland: [光电测距]
  definition: Measuring distance from the phase or travel time of a reflected light beam.
  definitionZh: 根據反射光束的相位或傳播時間量度距離。
  related: [total-station, prism]
- en: gyrotheodolite
  zh: 陀螺經緯儀
  synonyms: [gyro]
  definition: An instrument that finds true north from the earth's rotation, used to check tunnel bearings.
  definitionZh: 利用地球自轉測定真北的儀器，用以核對隧道方位。
  related: [whole-circle-bearing, tunnel]
- en: global navigation satellite system
  zh: 全球導航衞星系統
  abbreviations: [GNSS, GPS]
  synonyms: [Global Positioning System, satellite positioning]
  zhSynonyms: [全球衛星導航系統, 全球定位系統, 衛星定位]
  definition: Any satellite constellation, such as GPS or BeiDou, from which a receiver computes its position.
  definitionZh: 供接收器計算位置的衞星系統，例如GPS或北斗。
  related: [real-time-kinematic, wgs-84]
- en: real-time kinematic
  zh: 實時動態定位
  abbreviations: [RTK]
  zhSynonyms: [實時動態測量]
  definition: Satellite positioning that uses live corrections from reference stations to reach centimetre accuracy.
  definitionZh: 利用參考站即時改正數據以達至厘米級準確度的衞星定位方法。
  related: [global-navigation-satellite-system, satellite-positioning-reference-station-network]
- en: Satellite Positioning Reference Station Network
  zh: 香港衞星定位參考站網
  abbreviations: [SatRef]
  zhSynonyms: [衛星定位參考站網]
  mainland: [连续运行参考站]
  definition: The Lands Department's continuously operating satellite receivers, which supply positioning corrections.
  definitionZh: 地政總署連續運作的衞星接收站網絡，提供定位改正數據。
  related: [real-time-kinematic, survey-and-mapping-office]
- en: laser scanning
  zh: 激光掃描
  abbreviations: [TLS]
  synonyms: [3D laser scanning, terrestrial laser scanning, laser scanner]
  zhSynonyms: [三維激光掃描, 雷射掃描]
  definition: Capturing a surface as millions of three-dimensional points with a sweeping laser.
  definitionZh: 以激光掃過物體表面，取得數以百萬計的三維點。
  related: [point-cloud, lidar]
- en: LiDAR
  zh: 激光雷達
  synonyms: [light detection and ranging, airborne laser scanning]
  zhSynonyms: [光學雷達, 激光遙感測量]
  definition: Laser ranging, often from an aircraft, that maps terrain even through gaps in vegetation.
  definitionZh: 多在空中進行的激光測距技術，可穿過植被空隙測繪地形。
  related: [digital-terrain-model, point-cloud]
- en: point cloud
  zh: 點雲
  definition: A dense set of three-dimensional points representing scanned surfaces.
  definitionZh: 代表被掃描表面的密集三維點集合。
  related: [laser-scanning, photogrammetry]
- en: photogrammetry
  zh: 攝影測量
  definition: Deriving measurements and three-dimensional models from overlapping photographs.
  definitionZh: 從互相重疊的照片求取尺寸及三維模型的技術。
  related: [orthophoto, drone-survey]
- en: aerial photograph
  zh: 航空照片
  synonyms: [air photo, aerial photo]
  zhSynonyms: [航攝照片, 航拍照片]
  mainland: [航片]
  definition: A photograph taken from the air for mapping or tracing a site's history.
  definitionZh: 從空中拍攝、用於製圖或追溯土地歷史的照片。
  related: [orthophoto, photogrammetry]
- en: orthophoto
  zh: 正射影像
  abbreviations: [DOP]
  synonyms: [orthoimage, orthomosaic]
  zhSynonyms: [正射影像圖]
  definition: An aerial image corrected for tilt and relief so that it can be measured like a map.
  definitionZh: 經改正傾斜及地形變形、可像地圖般量度的航空影像。
  related: [aerial-photograph, ground-control-point]
- en: drone survey
  zh: 無人機測量
  synonyms: [UAV survey, drone mapping, aerial survey]
  zhSynonyms: [航拍測量]
  mainland: [无人机航测]
  definition: Mapping a site with a camera or scanner on a small unmanned aircraft.
  definitionZh: 以小型無人機搭載相機或掃描器測繪工地。
  related: [photogrammetry, ground-control-point]
- en: ground control point
  zh: 地面控制點
  abbreviations: [GCP]
  mainland: [像控点]
  definition: A surveyed target, visible in images, that ties them to site coordinates.
  definitionZh: 在影像中可見並經測量的目標，用以把影像連繫至工地坐標。
  related: [drone-survey, control-point]
- en: digital terrain model
  zh: 數碼地形模型
  abbreviations: [DTM, DEM]
  synonyms: [digital elevation model]
  zhSynonyms: [數碼高程模型]
  mainland: [数字地面模型, 数字高程模型]
  definition: A computer model of the bare ground surface, used for contours and volumes.
  definitionZh: 表示裸露地面的電腦模型，用以製作等高線及計算體積。
  related: [contour, lidar]
- en: mobile mapping system
  zh: 移動測繪系統
  abbreviations: [MMS]
  zhSynonyms: [流動測繪系統]
  mainland: [移动测量系统]
  definition: Scanners, cameras and positioning sensors on a vehicle or backpack that survey while moving.
  definitionZh: 裝在車輛或背包上的掃描器、相機及定位感應器，可邊移動邊測量。
  related: [laser-scanning, point-cloud]
- en: geographic information system
  zh: 地理資訊系統
  abbreviations: [GIS]
  mainland: [地理信息系统]
  definition: Software that stores, analyses and maps data tied to locations.
  definitionZh: 儲存、分析及以地圖顯示位置相關數據的軟件系統。
  related: [basic-map, coordinates]
- en: echo sounder
  zh: 回聲測深儀
  synonyms: [depth sounder]
  zhSynonyms: [測深儀]
  definition: An instrument that measures water depth by timing sound reflected from the bed.
  definitionZh: 根據聲波從水底反射的時間量度水深的儀器。
  related: [hydrographic-survey, side-scan-sonar]
- en: side-scan sonar
  zh: 旁測聲納
  zhSynonyms: [側掃聲納]
  mainland: [侧扫声呐]
  definition: A sonar that images strips of seabed on either side of a boat to reveal objects.
  definitionZh: 掃描船隻兩側海床並成像以找出物件的聲納。
  related: [echo-sounder, seabed]
- en: setting out
  zh: 放線
  synonyms: [set out, staking out, stakeout]
  zhSynonyms: [定線, 測設, 開線, 放樣]
  site: [開墨, 彈墨]
  mainland: [施工放样, 放样]
  definition: Marking on site the positions and levels shown on the drawings.
  definitionZh: 在工地標示圖則所示的位置及高程。
  related: [ink-line, control-point, grid-line]
- en: centre line
  zh: 中線
  abbreviations: [CL]
  synonyms: [center line, centreline, centerline]
  zhSynonyms: [中心線]
  site: [中墨]
  definition: The line through the middle of a member or route, from which dimensions are set out.
  definitionZh: 通過構件或路線中央、作為放線依據的線。
  related: [offset, chainage]
- en: offset
  zh: 支距
  synonyms: [offset line]
  zhSynonyms: [偏距]
  site: [借墨]
  definition: A distance at right angles from a reference line, often used to keep marks clear of the work.
  definitionZh: 由參考線垂直量出的距離，常用以把標記移離施工位置。
  related: [centre-line, setting-out]
- en: chainage
  zh: 里程
  abbreviations: [CH]
  synonyms: [stationing]
  zhSynonyms: [鏈距]
  mainland: [桩号]
  definition: The distance along a route's centre line from its starting point.
  definitionZh: 由起點沿路線中線量度的距離。
  related: [centre-line, longitudinal-section]
- en: datum line
  zh: 水平基準線
  synonyms: [level line, one-metre line]
  zhSynonyms: [平水線]
  site: [平水墨]
  mainland: [一米线, 标高控制线]
  definition: A level line marked on walls at a known height, from which trades measure floors and fittings.
  definitionZh: 在牆上按已知高度標示的水平線，供各工種量度地台及裝置位置。
  related: [ink-line, laser-level]
- en: ink line
  zh: 墨線
  synonyms: [snap line]
  site: [墨]
  definition: A straight setting-out line made by snapping an inked string on a surface.
  definitionZh: 把蘸墨的線彈在表面上而成的放線標記。
  related: [setting-out, datum-line]
- en: peg
  zh: 測量木樁
  synonyms: [survey peg, stake]
  zhSynonyms: [標樁, 木樁]
  definition: A short stake driven into the ground to mark a position or level.
  definitionZh: 打入地面以標示位置或高程的短樁。
  related: [survey-nail, setting-out]
- en: survey nail
  zh: 測量釘
  zhSynonyms: [測釘]
  definition: A hardened nail driven into paving to mark a survey point.
  definitionZh: 打入鋪築面以標示測點的硬鋼釘。
  related: [peg, control-point]
- en: sight rail
  zh: 視準板
  zhSynonyms: [坡度板]
  definition: A horizontal board set at a known height and sighted across to control the depth and fall of a trench.
  definitionZh: 設於已知高度的橫板，供目測控制坑道的深度及斜度。
  related: [invert-level, batter-board]
- en: batter board
  zh: 龍門板
  synonyms: [profile board]
  definition: A board fixed outside an excavation to hold string lines or show the intended slope.
  definitionZh: 固定在挖掘範圍外的木板，用以拉線或顯示設計坡度。
  related: [sight-rail, setting-out]
- en: verticality
  zh: 垂直度
  synonyms: [plumbness, plumb]
  definition: How closely a wall, column or pile follows a true vertical line.
  definitionZh: 牆、柱或樁接近真正垂直線的程度。
  related: [plumb-bob, laser-plummet]
- en: level transfer
  zh: 高程傳遞
  synonyms: [transfer of levels]
  site: [過平水]
  mainland: [标高引测]
  definition: Carrying a known level to another floor or down a shaft.
  definitionZh: 把已知高程引測至其他樓層或豎井下方。
  related: [temporary-benchmark, datum-line]
- en: tangent point
  zh: 切點
  abbreviations: [TP]
  definition: The point at which a straight alignment meets a curve.
  definitionZh: 定線中直線與曲線相接的點。
  related: [horizontal-alignment, transition-curve]
- en: deformation monitoring
  zh: 變形監測
  synonyms: [movement monitoring, monitoring survey]
  zhSynonyms: [位移監測, 監測測量]
  definition: Repeated measurement of ground or structures to detect movement.
  definitionZh: 反覆量度地面或構築物以偵測移動。
  related: [initial-reading, alert-alarm-action-levels, settlement-marker]
- en: tilt marker
  zh: 傾斜監測點
  synonyms: [tilting check point, building tilting marker]
  zhSynonyms: [傾斜標記]
  definition: A target fixed on a building and surveyed regularly to detect leaning.
  definitionZh: 固定在建築物上並定期測量以偵測傾斜的目標。
  related: [tiltmeter, deformation-monitoring]
- en: convergence monitoring
  zh: 收斂監測
  mainland: [收敛量测]
  definition: Measuring how far the sides of a tunnel move inwards after excavation.
  definitionZh: 量度隧道開挖後周邊向內移動的幅度。
  related: [tunnel-lining, deformation-monitoring]
- en: automatic deformation monitoring system
  zh: 自動變形監測系統
  abbreviations: [ADMS]
  definition: Robotic total stations that read fixed prisms around the clock, often inside operating railway tunnels.
  definitionZh: 以自動全站儀全日觀測固定稜鏡的系統，常用於營運中的鐵路隧道。
  related: [railway-protection-area, total-station]
- en: initial reading
  zh: 初始讀數
  synonyms: [baseline reading]
  mainland: [初始值]
  definition: The value recorded at a monitoring point before work starts, against which movement is measured.
  definitionZh: 動工前在監測點錄得的數值，用作比較日後的變化。
  related: [deformation-monitoring, tell-tale]
- en: vibration monitoring
  zh: 震動監測
  zhSynonyms: [振動監測]
  definition: Measuring vibration from piling, breaking or blasting at nearby structures and utilities.
  definitionZh: 在鄰近構築物及公用設施量度打樁、破碎或爆破引起的震動。
  related: [peak-particle-velocity, alert-alarm-action-levels]
- en: InSAR
  zh: 合成孔徑雷達干涉測量
  synonyms: [interferometric synthetic aperture radar]
  definition: Comparing radar images, usually from satellites, to map small ground movements over a wide area.
  definitionZh: 比較多由衞星取得的雷達影像，以測繪大範圍的微小地面移動。
  related: [deformation-monitoring, lidar]
- en: ground penetrating radar
  zh: 透地雷達
  abbreviations: [GPR]
  zhSynonyms: [探地雷達]
  mainland: [地质雷达]
  definition: A method that uses reflected radio pulses to find buried pipes, voids or reinforcement.
  definitionZh: 利用反射的電磁脈衝找出地下管道、空洞或鋼筋的方法。
  related: [utility-detection, underground-utilities]
- en: tolerance
  zh: 公差
  synonyms: [permissible deviation]
  zhSynonyms: [容許誤差, 容許偏差]
  mainland: [允许偏差]
  definition: The amount by which a built size, position or level may differ from that specified.
  definitionZh: 建成的尺寸、位置或高程可偏離規定數值的幅度。
  related: [accuracy, setting-out]
- en: existing ground level
  zh: 現有地面水平
  abbreviations: [EGL, OGL]
  synonyms: [original ground level, ground level]
  zhSynonyms: [原有地面水平]
  mainland: [原地面标高]
  definition: The level of the ground before excavation or filling begins.
  definitionZh: 挖掘或填土開始前的地面高程。
  related: [initial-survey, formation-level]
- en: site boundary
  zh: 地盤界線
  zhSynonyms: [工地界線]
  mainland: [用地红线]
  definition: The line that marks the limit of the land available for a development or contract.
  definitionZh: 標示發展項目或合約可用土地範圍的界線。
  related: [land-boundary-survey, boundary-mark]
- en: survey mark
  zh: 測量標誌
  chapter: "473"
  definition: A nail, bolt, pillar or other object that fixes a surveyed point on the ground.
  definitionZh: 在地面標定測量點的釘、螺栓、標柱或其他物件。
  related: [control-point, survey-nail]
- en: vertical angle
  zh: 垂直角
  mainland: [竖直角]
  definition: The angle of a line of sight above or below the horizontal.
  definitionZh: 視線高於或低於水平面的角度。
  related: [zenith-angle, horizontal-angle]
- en: face right
  zh: 盤右
  abbreviations: [FR]
  zhSynonyms: [倒鏡]
  definition: Observing with the vertical circle on the right, after turning the telescope over from face left.
  definitionZh: 由盤左倒轉望遠鏡後，垂直度盤位於右方時的觀測。
  related: [face-left, theodolite]
- en: true north
  zh: 真北
  zhSynonyms: [正北]
  definition: The direction along the meridian towards the geographic North Pole.
  definitionZh: 沿子午線指向地理北極的方向。
  related: [grid-north, gyrotheodolite]
- en: latitude and longitude
  zh: 經緯度
  synonyms: [latitude, longitude, geographic coordinates]
  definition: The two angles that locate a point north or south of the equator and east or west of the prime meridian.
  definitionZh: 表示某點在赤道南北及本初子午線東西位置的兩個角度。
  related: [wgs-84, coordinates]
- en: survey
  zh: 測量
  synonyms: [surveying]
  zhSynonyms: [勘測]
  definition: Measuring the position, level or condition of land or buildings, or the record of it.
  definitionZh: 量度土地或建築物的位置、高程或狀況，亦指所得的紀錄。
  related: [land-surveyor, setting-out, total-station]
- en: height
  zh: 高度
  definition: The vertical distance from the base of something to its top.
  definitionZh: 物件由底至頂的垂直距離。
  related: [storey-height, headroom, depth]
- en: depth
  zh: 深度
  definition: The distance down from a surface, or from the top to the bottom of a beam.
  definitionZh: 由表面向下的距離，或樑頂至樑底的距離。
  related: [height, excavation, thickness]
- en: area
  zh: 面積
  definition: The size of a surface, in square metres or square feet.
  definitionZh: 表面的大小，以平方米或平方呎計。
  related: [gross-floor-area, site-area, volume]
- en: volume
  zh: 體積
  zhSynonyms: [容積]
  definition: The space that something fills, in cubic metres.
  definitionZh: 物件所佔的空間，以立方米計。
  related: [area, quantity]
- en: floor level
  zh: 樓面水平
  zhSynonyms: [樓面標高]
  definition: The height of a floor above datum, given for the structure or for the finish.
  definitionZh: 樓面相對於基準面的高度，分為結構面及完成面。
  related: [finished-floor-level, reduced-level]
- en: level
  zh: 水平
  zhSynonyms: [標高]
  site: [平水]
  definition: The height of a point above a datum; also the state of being horizontal.
  definitionZh: 某點相對於基準面的高度；亦指呈水平的狀態。
  related: [reduced-level, levelling, datum]
